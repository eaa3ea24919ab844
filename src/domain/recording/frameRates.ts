export const FRAME_RATES = [30, 60, 120, 240] as const;
export type FrameRate = (typeof FRAME_RATES)[number];

export const DEFAULT_FRAME_RATE: FrameRate = 60;

/** Returns the highest of the ascending `supportedRates` up to `preferredRate`, or else the lowest. */
export function selectFrameRate(
  supportedRates: readonly FrameRate[],
  preferredRate: FrameRate,
): FrameRate {
  return (
    supportedRates.findLast((rate) => rate <= preferredRate) ?? supportedRates[0] ?? FRAME_RATES[0]
  );
}
