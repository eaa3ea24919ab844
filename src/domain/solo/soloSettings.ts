import { z } from 'zod/mini';

export const soloSettingsSchema = z.object({
  clipCount: z.int(),
  clipLengthSec: z.nullable(z.int()),
  restSec: z.int(),
});
export type SoloSettings = z.infer<typeof soloSettingsSchema>;

export const DEFAULT_SOLO_SETTINGS: SoloSettings = { clipCount: 3, clipLengthSec: 15, restSec: 60 };
