export const FRAME_RATES = [30, 60, 120, 240] as const;
export type FrameRate = (typeof FRAME_RATES)[number];

export const DEFAULT_FRAME_RATE: FrameRate = 60;
