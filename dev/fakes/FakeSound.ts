import type { BeepKind, Sound } from '@/services/Sound';

export class FakeSound implements Sound {
  readonly playedBeeps: { kind: BeepKind; timeMs: number }[] = [];

  loadBeeps(): void {}

  playBeep(kind: BeepKind): void {
    this.playedBeeps.push({ kind, timeMs: Date.now() });
  }
}
