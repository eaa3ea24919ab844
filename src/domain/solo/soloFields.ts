import { clamp } from '../clamp';

export const SOLO_FIELD_RANGES = {
  clipCount: { min: 1, max: 50 },
  clipLengthSec: { min: 5, max: 600 },
  restSec: { min: 3, max: 600 },
  firstCountdownSec: { min: 3, max: 120 },
} as const;

export type SoloFieldName = keyof typeof SOLO_FIELD_RANGES;

/** Returns null unless `text` is an integer in the field's range. */
export function parseSoloField(name: SoloFieldName, text: string): number | null {
  if (!/^\d+$/.test(text.trim())) return null;
  const value = Number(text);
  const { min, max } = SOLO_FIELD_RANGES[name];
  return value >= min && value <= max ? value : null;
}

function getStepSize(name: SoloFieldName, value: number): number {
  if (name === 'clipCount' || value < 10) return 1;
  if (value < 60) return 5;
  return value < 180 ? 15 : 30;
}

/** Moves `value` to the adjacent multiple of a step size that grows with the duration. */
export function stepSoloField(name: SoloFieldName, value: number, direction: 1 | -1): number {
  const adjacentValue = value + direction;
  const stepSize = getStepSize(name, adjacentValue);
  const roundStepCount = direction === 1 ? Math.ceil : Math.floor;
  const { min, max } = SOLO_FIELD_RANGES[name];
  return clamp(roundStepCount(adjacentValue / stepSize) * stepSize, min, max);
}
