import { clamp } from '../clamp';
import { normalizeInput } from '../sheets/values/normalizeInput';
import { readTimeMs } from '../sheets/values/parseTime';

export const SOLO_FIELD_RANGES = {
  clipCount: { min: 1, max: 50 },
  clipLengthSec: { min: 5, max: 600 },
  restSec: { min: 3, max: 600 },
  firstCountdownSec: { min: 3, max: 120 },
} as const;

export type SoloFieldName = keyof typeof SOLO_FIELD_RANGES;

function readCount(text: string): number {
  const digits = normalizeInput(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Returns null unless `text` is a count, or a time in whole seconds, in the field's range. */
export function parseSoloField(name: SoloFieldName, text: string): number | null {
  const value = name === 'clipCount' ? readCount(text) : (readTimeMs(text) ?? NaN) / 1000;
  const { min, max } = SOLO_FIELD_RANGES[name];
  return Number.isInteger(value) && value >= min && value <= max ? value : null;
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
