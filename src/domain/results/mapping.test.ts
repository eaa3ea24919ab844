import * as fc from 'fast-check';

import { createTestColumns } from '@dev/testing/sheets/createTestColumns';

import { mergeMappings, resolveMapping } from './mapping';
import type { ColumnTarget, ResultField } from './types';
import { createRoleColumn } from '../sheets/columns';
import type { ColumnDefinition } from '../sheets/types';

describe('resolveMapping', () => {
  it('prefers a renamed column with the role to a column with the title', () => {
    const columns = createTestColumns([
      { title: 'Time', type: 'time' },
      { ...createRoleColumn('time'), title: 'Zeit' },
    ]);
    expect(resolveMapping(['time'], columns, {})).toEqual({ time: 2 });
  });

  it('prefers the preferred column to the column with the role', () => {
    const columns = createTestColumns([createRoleColumn('time'), { title: 'Final', type: 'time' }]);
    expect(resolveMapping(['time'], columns, { time: 2 })).toEqual({ time: 2 });
  });

  it('falls back to the role if the preferred column was deleted', () => {
    const columns = createTestColumns([createRoleColumn('time')]);
    expect(resolveMapping(['time'], columns, { time: 7 })).toEqual({ time: 1 });
  });

  it.each([
    [' NAME ', 'text', 'athlete'],
    ['Total time', 'time', 'time'],
    ['Place', 'text', 'rank'],
    ['split 2', 'time', 'lap2'],
    ['Lap', 'time', 'lap1'],
  ] as const)('matches title %j of type %s to %s', (title, type, field) => {
    expect(resolveMapping([field], createTestColumns([{ title, type }]), {})).toEqual({
      [field]: 1,
    });
  });

  it('does not match a title whose column has another type', () => {
    const columns = createTestColumns([{ title: 'Time', type: 'text' }]);
    expect(resolveMapping(['time'], columns, {})).toEqual({ time: 'new' });
  });

  it('does not match a title whose column has another role', () => {
    const columns = createTestColumns([{ ...createRoleColumn('lastLap'), title: 'Time' }]);
    expect(resolveMapping(['time'], columns, {})).toEqual({ time: 'new' });
  });

  it('matches reordered lap columns by lap number', () => {
    const columns = createTestColumns([createRoleColumn('lap', 2), createRoleColumn('lap', 1)]);
    expect(resolveMapping(['lap1', 'lap2'], columns, {})).toEqual({ lap1: 2, lap2: 1 });
  });

  it('skips every lap if the first is skipped', () => {
    const mapping = resolveMapping(['lap1', 'lap2', 'lastLap'], [], { lap1: 'skip' });
    expect(mapping).toEqual({ lap1: 'skip', lap2: 'skip', lastLap: 'new' });
  });

  it('stops skipping later laps once the first has a target', () => {
    const mapping = resolveMapping(['lap1', 'lap2'], [], { lap1: 'new', lap2: 'skip' });
    expect(mapping).toEqual({ lap1: 'new', lap2: 'new' });
  });

  it('maps every field and uses no column twice', () => {
    const fields: ResultField[] = ['athlete', 'time', 'lap1', 'lap2', 'lastLap'];
    const definition = fc.constantFrom<ColumnDefinition>(
      createRoleColumn('time'),
      createRoleColumn('lap', 1),
      { title: 'Time', type: 'time' },
      { title: 'Name', type: 'text' },
    );
    const target = fc.constantFrom<ColumnTarget>('new', 'skip', 1, 2, 3);
    const preferredMapping = fc.dictionary(fc.constantFrom(...fields), target);

    fc.assert(
      fc.property(fc.array(definition), preferredMapping, (definitions, preferred) => {
        const mapping = resolveMapping(fields, createTestColumns(definitions), preferred);
        const columnKeys = Object.values(mapping).filter((value) => typeof value === 'number');
        expect(Object.keys(mapping).sort()).toEqual([...fields].sort());
        expect(new Set(columnKeys).size).toBe(columnKeys.length);
      }),
      { seed: 1 },
    );
  });
});

describe('mergeMappings', () => {
  it('removes a field whose column is given to another', () => {
    const mapping = mergeMappings(
      { time: 3, rank: 'skip', date: 2 },
      { lastLap: 3, event: 'skip' },
    );
    expect(mapping).toEqual({ rank: 'skip', date: 2, lastLap: 3, event: 'skip' });
  });
});
