import * as fc from 'fast-check';

import { reduceSoloState, type SoloEvent } from './reduceSoloState';
import {
  createSoloState,
  findNextTickMs,
  hasEnded,
  isRecordingStep,
  type SoloState,
} from './soloState';
import { SOLO_CANCEL_REASONS, type SoloPhase, type SoloPlan } from './types';

type TimedEvent = [nowMs: number, event: SoloEvent];

function applyEvents(initialState: SoloState, ...timedEvents: TimedEvent[]): SoloState {
  return timedEvents.reduce(
    (state, [nowMs, event]) => reduceSoloState(state, event, nowMs),
    initialState,
  );
}

const PLAN: SoloPlan = { clipCount: 2, clipLengthSec: 5, restSec: 20, firstCountdownSec: 10 };
const TICK: SoloEvent = { type: 'tick' };
const CANCEL: SoloEvent = { type: 'cancel', reason: 'user' };

const configured = createSoloState(PLAN);
const countdown = applyEvents(configured, [0, { type: 'start' }]);
const starting = applyEvents(countdown, [10_000, TICK]);
const capturing = applyEvents(starting, [10_200, { type: 'recordingStarted' }]);
const saving = applyEvents(capturing, [15_200, TICK]);
const resting = applyEvents(saving, [15_600, { type: 'clipSaved' }]);

describe('schedule', () => {
  it('ends the first countdown after firstCountdownSec', () => {
    expect(countdown.stage).toMatchObject({ phase: 'countdown', deadlineMs: 10_000 });
  });

  it('records the full clip length after the camera confirms the start', () => {
    expect(findNextTickMs(capturing.stage)).toBe(15_200);
  });

  it('excludes camera latency and save time from the next deadline', () => {
    expect(resting.stage).toMatchObject({ phase: 'resting', deadlineMs: 35_000 });
  });

  it.each([
    [31_999, 'resting'],
    [32_000, 'countdown'],
  ])('uses the last 3 s of the rest as the countdown: at %i ms the phase is %s', (nowMs, phase) => {
    expect(applyEvents(resting, [nowMs, TICK]).stage).toMatchObject({ phase, deadlineMs: 35_000 });
  });

  it('extends the rest by 15 s', () => {
    const { stage } = applyEvents(resting, [20_000, { type: 'extendRest' }]);

    expect(stage).toMatchObject({ deadlineMs: 50_000, remainingSec: 30 });
  });

  it('skips the rest to a full countdown', () => {
    const { stage } = applyEvents(resting, [20_000, { type: 'skipRest' }]);

    expect(stage).toMatchObject({ phase: 'countdown', deadlineMs: 23_000 });
  });

  it('gives a full countdown after a save that outlasts the rest', () => {
    const { stage } = applyEvents(saving, [40_000, { type: 'clipSaved' }], [40_000, TICK]);

    expect(stage).toMatchObject({ phase: 'countdown', deadlineMs: 43_000 });
  });

  it('gives the full rest after a camera start that is 4 s late', () => {
    const { stage } = applyEvents(
      starting,
      [14_000, { type: 'recordingStarted' }],
      [19_000, TICK],
      [19_100, { type: 'clipSaved' }],
    );

    expect(stage).toMatchObject({ phase: 'resting', deadlineMs: 39_000 });
  });
});

describe('manual stop', () => {
  const manualCapture = applyEvents({ ...starting, plan: { ...PLAN, clipLengthSec: null } }, [
    10_200,
    { type: 'recordingStarted' },
  ]);

  it('has no deadline while capturing', () => {
    expect(findNextTickMs(manualCapture.stage)).toBeNull();
  });

  it('counts the rest from the stop', () => {
    const { stage } = applyEvents(
      manualCapture,
      [700_000, { type: 'stopClip' }],
      [701_000, { type: 'clipSaved' }],
    );

    expect(stage).toMatchObject({ phase: 'resting', deadlineMs: 720_000 });
  });
});

describe('cancellation', () => {
  it.each(Object.entries({ configured, countdown, resting }))('ends %s at once', (_name, state) => {
    expect(applyEvents(state, [16_000, CANCEL]).stage.phase).toBe('cancelled');
  });

  it.each(Object.entries({ starting, capturing, saving }))(
    'keeps the clip that is %s',
    (_name, state) => {
      const cancelled = applyEvents(state, [16_000, CANCEL], [16_100, { type: 'clipSaved' }]);

      expect(cancelled).toMatchObject({ completedClips: 1, stage: { phase: 'cancelled' } });
    },
  );

  it.each([
    ['interrupted', 'background'],
    ['background', 'interrupted'],
  ] as const)('reports the background for %s followed by %s', (firstReason, secondReason) => {
    const { cancelReason } = applyEvents(
      capturing,
      [11_000, { type: 'cancel', reason: firstReason }],
      [11_010, { type: 'cancel', reason: secondReason }],
    );

    expect(cancelReason).toBe('background');
  });
});

describe('any event sequence', () => {
  const NEXT_PHASES: Record<SoloPhase, SoloPhase[]> = {
    configured: ['configured', 'countdown', 'cancelled'],
    countdown: ['countdown', 'recording', 'cancelled'],
    recording: ['recording', 'resting', 'done', 'cancelled'],
    resting: ['resting', 'countdown', 'cancelled'],
    done: ['done'],
    cancelled: ['cancelled'],
  };

  const planArbitrary = fc.record({
    clipCount: fc.integer({ min: 1, max: 4 }),
    clipLengthSec: fc.option(fc.integer({ min: 5, max: 20 })),
    restSec: fc.integer({ min: 3, max: 30 }),
    firstCountdownSec: fc.integer({ min: 3, max: 10 }),
  });
  // Cancellations are rare, so that many sequences reach the later clips.
  const eventArbitrary: fc.Arbitrary<SoloEvent> = fc.oneof(
    { weight: 40, arbitrary: fc.constant(TICK) },
    {
      weight: 80,
      arbitrary: fc.record({
        type: fc.constantFrom(
          'start',
          'recordingStarted',
          'stopClip',
          'clipSaved',
          'extendRest',
          'skipRest',
        ),
      }),
    },
    {
      weight: 2,
      arbitrary: fc.record({
        type: fc.constantFrom('cancel', 'clipFailed'),
        reason: fc.constantFrom(...SOLO_CANCEL_REASONS),
      }),
    },
  );
  const stepsArbitrary = fc.array(fc.tuple(fc.nat(8000), eventArbitrary), {
    maxLength: 120,
    size: 'max',
  });

  type Transition = { previous: SoloState; event: SoloEvent; next: SoloState; nowMs: number };

  function assertEachTransition(isValid: (transition: Transition) => boolean): void {
    const property = fc.property(planArbitrary, stepsArbitrary, (plan, steps) => {
      let previous = createSoloState(plan);
      let nowMs = 0;
      return steps.every(([delayMs, event]) => {
        nowMs += delayMs;
        const transition = {
          previous,
          event,
          nowMs,
          next: reduceSoloState(previous, event, nowMs),
        };
        previous = transition.next;
        return isValid(transition);
      });
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  }

  it('moves through the phases in the specified order', () => {
    assertEachTransition(({ previous, next }) =>
      NEXT_PHASES[previous.stage.phase].includes(next.stage.phase),
    );
  });

  it('counts every clip that leaves the recording phase without a failure, and no other', () => {
    assertEachTransition(({ previous, event, next }) => {
      const hasLeftRecording =
        previous.stage.phase === 'recording' && next.stage.phase !== 'recording';
      const addedClipCount = hasLeftRecording && event.type !== 'clipFailed' ? 1 : 0;
      return next.completedClips === previous.completedClips + addedClipCount;
    });
  });

  it('stays in the recording phase until the save has a result', () => {
    assertEachTransition(
      ({ previous, event, next }) =>
        previous.stage.phase !== 'recording' ||
        next.stage.phase === 'recording' ||
        ['clipSaved', 'clipFailed'].includes(event.type),
    );
  });

  it('is done exactly when every clip is complete without a cancellation', () => {
    assertEachTransition(({ next: { plan, stage, completedClips, cancelReason } }) => {
      const isComplete = completedClips === plan.clipCount && cancelReason === null;
      return (stage.phase === 'done') === isComplete;
    });
  });

  it('only saves or ends after a cancellation', () => {
    assertEachTransition(
      ({ next: { stage, cancelReason } }) =>
        cancelReason === null || stage.phase === 'cancelled' || isRecordingStep(stage, 'saving'),
    );
  });

  it('ignores every event after the end', () => {
    assertEachTransition(({ previous, next }) => !hasEnded(previous.stage) || next === previous);
  });

  it('schedules the tick after a tick in the future', () => {
    assertEachTransition(
      ({ event, next, nowMs }) =>
        event.type !== 'tick' || (findNextTickMs(next.stage) ?? Infinity) > nowMs,
    );
  });
});
