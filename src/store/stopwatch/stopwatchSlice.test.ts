import * as fc from 'fast-check';

import { getElapsedMs } from '@/domain/stopwatch/elapsedTime';
import { sumDurations } from '@/domain/stopwatch/laps';
import { INITIAL_STOPWATCH_STATE } from '@/domain/stopwatch/stopwatchState';

import {
  addLap,
  resetStopwatch,
  resumeRun,
  startRun,
  stopRun,
  stopwatchSlice,
} from './stopwatchSlice';

it('matches a model of elapsed time for any sequence of commands', () => {
  const createActions = {
    start: (now: Parameters<typeof addLap>[0]) => startRun(now, `run-${now.monotonicMs}`),
    lap: addLap,
    stop: stopRun,
    resume: resumeRun,
    reset: () => resetStopwatch(),
  };
  const step = fc.record({
    command: fc.constantFrom('start', 'lap', 'stop', 'resume', 'reset'),
    delayMs: fc.nat(5000),
  });

  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      let state = INITIAL_STOPWATCH_STATE;
      let timeMs = 0;
      let expectedMs = 0;
      for (const { command, delayMs } of steps) {
        timeMs += delayMs;
        if (state.checkpoint) expectedMs += delayMs;
        else if (command === 'start' || command === 'reset') expectedMs = 0;

        const action = createActions[command]({ wallMs: timeMs, monotonicMs: timeMs });
        state = stopwatchSlice.reducer(state, action);

        const { checkpoint, run } = state;
        expect(checkpoint ? getElapsedMs(checkpoint, timeMs) : (run?.totalMs ?? 0)).toBe(
          expectedMs,
        );
        expect(sumDurations(run?.lapsMs ?? [])).toBeLessThanOrEqual(expectedMs);
      }
    }),
    { seed: 1 },
  );
});
