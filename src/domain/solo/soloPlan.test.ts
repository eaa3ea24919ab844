import { createSoloPlan, estimateSoloPlan } from './soloPlan';
import { DEFAULT_SOLO_SETTINGS } from './soloSettings';

it('estimates a session without a rest after the last clip', () => {
  const plan = { clipCount: 6, clipLengthSec: 15, restSec: 90, firstCountdownSec: 10 };

  expect(estimateSoloPlan(plan, 60)).toEqual({ durationSec: 550, sizeBytes: 270_000_000 });
});

it('has no estimate for manual stop', () => {
  const plan = createSoloPlan({ ...DEFAULT_SOLO_SETTINGS, isManualStop: true });

  expect(estimateSoloPlan(plan, 60)).toBeNull();
});
