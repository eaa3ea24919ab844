import { z } from 'zod/mini';

import { parseJson } from '../parseJson';

export const MANUAL_LOG_NAME = 'Manual log';

const runNamesSchema = z.object({ label: z.string(), event: z.string() });

/** The label and the event name as typed. Either may be blank. */
export type RunNames = z.infer<typeof runNamesSchema>;

const runSchema = z.extend(runNamesSchema, {
  id: z.string(),
  startedAt: z.number(),
  /** The local date at the start. It is stored, so midnight or a new time zone cannot move it. */
  date: z.string(),
  /** The duration of each completed lap. */
  lapsMs: z.array(z.number()),
  /** The elapsed time at the latest stop, or 0 before the first. */
  totalMs: z.number(),
  /** The sheet for the run's row. Null, or a deleted sheet, selects the manual log. */
  sheetId: z.nullable(z.string()),
});
export type Run = z.infer<typeof runSchema>;

const stopwatchStateSchema = z.object({
  /** The run on the dial. */
  run: z.nullable(runSchema),
  /** Not null exactly while `run` is running. */
  checkpoint: z.nullable(
    z.object({ wallMs: z.number(), monotonicMs: z.number(), elapsedMs: z.number() }),
  ),
  /** The row of `run`, once it has been written. */
  savedLocation: z.nullable(
    z.object({ sheetId: z.string(), row: z.number(), col: z.optional(z.number()) }),
  ),
  /** Stopped runs whose latest values are not in a sheet yet, oldest first. */
  unsavedRuns: z.array(runSchema),
  /** The on-screen cause of the latest failure to write `unsavedRuns`. */
  saveErrorMessage: z.nullable(z.string()),
  /** True if that cause is a cell that was edited by hand and would be overwritten. */
  hasEditConflict: z.catch(z.boolean(), false),
  nextRunNames: runNamesSchema,
  /** The `sheetId` of the next run. */
  targetSheetId: z.nullable(z.string()),
});
export type StopwatchState = z.infer<typeof stopwatchStateSchema>;

export const INITIAL_STOPWATCH_STATE: StopwatchState = {
  run: null,
  checkpoint: null,
  savedLocation: null,
  unsavedRuns: [],
  saveErrorMessage: null,
  hasEditConflict: false,
  nextRunNames: { label: '', event: '' },
  targetSheetId: null,
};

/** Parses the stored state. Returns the initial state if `json` is absent or invalid. */
export function parseStopwatchState(json: string | null): StopwatchState {
  return parseJson(stopwatchStateSchema, json) ?? INITIAL_STOPWATCH_STATE;
}
