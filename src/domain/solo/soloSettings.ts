import { z } from 'zod/mini';

import { SOLO_FIELD_RANGES, type SoloFieldName } from './soloFields';
import { FRAME_RATES } from '../recording/frameRates';
import { CAMERA_POSITIONS } from '../recording/types';

function createFieldSchema(name: SoloFieldName, defaultValue: number): z.ZodMiniType<number> {
  const { min, max } = SOLO_FIELD_RANGES[name];
  return z.catch(z.int().check(z.gte(min), z.lte(max)), defaultValue);
}

export const soloSettingsSchema = z.object({
  clipCount: createFieldSchema('clipCount', 3),
  clipLengthSec: createFieldSchema('clipLengthSec', 15),
  restSec: createFieldSchema('restSec', 60),
  firstCountdownSec: createFieldSchema('firstCountdownSec', 10),
  isManualStop: z.catch(z.boolean(), false),
  cameraPosition: z.catch(z.enum(CAMERA_POSITIONS), 'back'),
  /** Null until the user chooses one; the default frame rate applies until then. */
  frameRate: z.catch(z.nullable(z.literal(FRAME_RATES)), null),
});
export type SoloSettings = z.infer<typeof soloSettingsSchema>;

export const DEFAULT_SOLO_SETTINGS: SoloSettings = soloSettingsSchema.parse({});
