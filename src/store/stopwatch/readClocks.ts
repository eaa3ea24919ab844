import type { ClockReading } from '@/domain/stopwatch/elapsedTime';
import type { Clock } from '@/services/Clock';

export function readClocks(clock: Clock): ClockReading {
  return { wallMs: clock.getWallTimeMs(), monotonicMs: clock.getMonotonicTimeMs() };
}
