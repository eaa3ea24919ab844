import type { Clock } from '@/services/Clock';

/** Starts at `startTimeMs` and advances with Date.now(), so jest's fake timers drive it. */
export class FakeClock implements Clock {
  private wallOffsetMs: number;
  private readonly monotonicOffsetMs = 1000 - Date.now();

  constructor(startTimeMs: number) {
    this.wallOffsetMs = startTimeMs - Date.now();
  }

  getWallTimeMs(): number {
    return Date.now() + this.wallOffsetMs;
  }

  getMonotonicTimeMs(): number {
    return Date.now() + this.monotonicOffsetMs;
  }

  /** Moves the wall clock alone, as device sleep or a change of the system time does. */
  shiftWallTime(deltaMs: number): void {
    this.wallOffsetMs += deltaMs;
  }
}
