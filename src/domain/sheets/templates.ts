import { createRoleColumn } from './columns';
import type { ColumnDefinition } from './types';

export const SHEET_TEMPLATE_IDS = ['raceResults', 'lapSplits', 'blank'] as const;
export type SheetTemplateId = (typeof SHEET_TEMPLATE_IDS)[number];

type SheetTemplate = { columns: readonly ColumnDefinition[]; rowCount: number };

/** Results are appended after the last row, so the templates for results have no blank rows. */
export const SHEET_TEMPLATES: Record<SheetTemplateId, SheetTemplate> = {
  raceResults: {
    columns: [
      createRoleColumn('athlete'),
      createRoleColumn('date'),
      createRoleColumn('time'),
      createRoleColumn('event'),
      createRoleColumn('rank'),
      createRoleColumn('gapToPrevious'),
      createRoleColumn('gapToWinner'),
      createRoleColumn('source'),
    ],
    rowCount: 0,
  },
  lapSplits: {
    columns: [
      createRoleColumn('athlete'),
      createRoleColumn('date'),
      createRoleColumn('time'),
      createRoleColumn('event'),
      createRoleColumn('source'),
      createRoleColumn('lap', 1),
      createRoleColumn('lap', 2),
      createRoleColumn('lap', 3),
      createRoleColumn('lastLap'),
    ],
    rowCount: 0,
  },
  blank: {
    columns: [
      { title: 'Column 1', type: 'text' },
      { title: 'Column 2', type: 'text' },
      { title: 'Column 3', type: 'text' },
    ],
    rowCount: 1,
  },
};
