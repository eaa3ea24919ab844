import {
  advanceAfterBackground,
  advanceAfterRelaunch,
  advanceInForeground,
  getElapsedMs,
  getReadingAtTouch,
} from './elapsedTime';

const CHECKPOINT = { wallMs: 1_000_000, monotonicMs: 8000, elapsedMs: 500 };

describe('getReadingAtTouch', () => {
  const now = { wallMs: 1_000_000, monotonicMs: 8000 };

  it('moves both clocks back by the latency of the touch', () => {
    expect(getReadingAtTouch(now, 7880)).toEqual({ wallMs: 999_880, monotonicMs: 7880 });
  });

  it.each([undefined, NaN, 0, 8001])('returns the current reading for timestamp %s', (value) => {
    expect(getReadingAtTouch(now, value)).toEqual(now);
  });
});

describe('getElapsedMs', () => {
  it('adds the monotonic time since the checkpoint', () => {
    expect(getElapsedMs(CHECKPOINT, 9250)).toBe(1750);
  });

  it('never returns less than the elapsed time of the checkpoint', () => {
    expect(getElapsedMs(CHECKPOINT, 7000)).toBe(500);
  });
});

describe('advanceInForeground', () => {
  it('ignores a change of the wall clock', () => {
    const now = { wallMs: 4_600_000, monotonicMs: 9000 };
    expect(advanceInForeground(CHECKPOINT, now)).toEqual({ ...now, elapsedMs: 1500 });
  });
});

describe('advanceAfterBackground', () => {
  it.each([
    ['adds the time that the monotonic clock missed', 1_061_000, 61_500],
    ['ignores a wall clock that was set back', 400_000, 1500],
    ['ignores the rounding of the wall clock', 1_001_001, 1500],
  ])('%s', (_title, wallMs, expectedMs) => {
    const now = { wallMs, monotonicMs: 9000 };
    expect(advanceAfterBackground(CHECKPOINT, now).elapsedMs).toBe(expectedMs);
  });
});

describe('advanceAfterRelaunch', () => {
  it.each([
    ['adds the wall time since the checkpoint', 1_030_000, 30_500],
    ['keeps the elapsed time if the wall clock was set back', 400_000, 500],
  ])('%s', (_title, wallMs, expectedMs) => {
    const now = { wallMs, monotonicMs: 120 };
    expect(advanceAfterRelaunch(CHECKPOINT, now).elapsedMs).toBe(expectedMs);
  });
});
