import { getNameKey } from '../names';
import { createFieldColumn, findColumnField, findLapNumber } from './fields';
import type { ColumnMapping, ResultField, ResultLocation } from './types';
import type { Column } from '../sheets/types';

/** The name keys of the column titles that each field matches. */
const FIELD_TITLE_PATTERNS: [ResultField, RegExp][] = [
  ['athlete', /^(athlete|name|label|competitor|runner|swimmer|rider)$/],
  ['event', /^(event|distance|discipline)$/],
  ['date', /^(date|day)$/],
  ['time', /^(time|result|(total|finish)(time)?)$/],
  ['source', /^(source|timing)$/],
  ['rank', /^(rank|place|position)$/],
  ['gapToPrevious', /^(gap|gaptoprevious)$/],
  ['gapToWinner', /^(gaptowinner|behind)$/],
  ['lastLap', /^(last|final)(lap|split)$/],
  ['moreLaps', /^morelaps$/],
];

function findFieldByTitle(title: string): ResultField | undefined {
  const titleKey = getNameKey(title);
  const lapMatch = /^(?:lap|split)(\d*)$/.exec(titleKey);
  if (lapMatch) return `lap${Number(lapMatch[1] || 1)}`;
  return FIELD_TITLE_PATTERNS.find(([, pattern]) => pattern.test(titleKey))?.[0];
}

function findFieldByTitleAndType(column: Column): ResultField | null {
  const field = column.role === null ? findFieldByTitle(column.title) : undefined;
  return field && createFieldColumn(field).type === column.type ? field : null;
}

/** Returns the field that decides whether `field` is skipped. All laps follow the first. */
function getSkipControl(field: ResultField): ResultField {
  return field === 'moreLaps' || findLapNumber(field) !== null ? 'lap1' : field;
}

export function canSkipField(field: ResultField): boolean {
  return field !== 'time' && getSkipControl(field) === field;
}

/**
 * Gives each of `fields` a target: the one in `preferred` if it is still valid, else the column
 * with its role, else a column with its title and type, else a new column. No column is used twice.
 */
export function resolveMapping(
  fields: readonly ResultField[],
  columns: readonly Column[],
  preferred: ColumnMapping,
): ColumnMapping {
  const mapping: ColumnMapping = {};
  const unusedColumns = new Map(columns.map((column) => [column.key, column]));
  const unmappedFields = new Set<ResultField>();

  for (const field of fields) {
    const target = preferred[field];
    if (preferred[getSkipControl(field)] === 'skip') mapping[field] = 'skip';
    else if (target === 'new') mapping[field] = target;
    else if (typeof target === 'number' && unusedColumns.delete(target)) mapping[field] = target;
    else unmappedFields.add(field);
  }

  for (const findField of [findColumnField, findFieldByTitleAndType]) {
    for (const column of unusedColumns.values()) {
      if (unmappedFields.size === 0) return mapping;
      const field = findField(column);
      if (field === null || !unmappedFields.delete(field)) continue;
      mapping[field] = column.key;
      unusedColumns.delete(column.key);
    }
  }

  for (const field of unmappedFields) mapping[field] = 'new';
  return mapping;
}

/** Overlays `changes` on `base`. A field of `base` loses a column that `changes` also uses. */
export function mergeMappings(base: ColumnMapping, changes: ColumnMapping): ColumnMapping {
  const changedTargets = new Set(Object.values(changes));
  const keptEntries = Object.entries(base).filter(
    ([, target]) => typeof target !== 'number' || !changedTargets.has(target),
  );
  return { ...Object.fromEntries(keptEntries), ...changes };
}

export function removeSkips(mapping: ColumnMapping): ColumnMapping {
  return Object.fromEntries(Object.entries(mapping).filter(([, target]) => target !== 'skip'));
}

export function createResultLocation(
  sheetId: string,
  row: number,
  mapping: ColumnMapping,
): ResultLocation {
  return { sheetId, row, col: typeof mapping.time === 'number' ? mapping.time : undefined };
}
