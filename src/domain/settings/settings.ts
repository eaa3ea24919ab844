import { z } from 'zod/mini';

import { parseJson } from '../parseJson';
import { DEFAULT_FRAME_RATE, FRAME_RATES } from '../recording/frameRates';
import { DEFAULT_SOLO_SETTINGS, soloSettingsSchema } from '../solo/soloSettings';

// Each field has its own fallback, so one missing or invalid field does not reset the others.
const settingsSchema = z.object({
  defaultFrameRate: z.catch(z.literal(FRAME_RATES), DEFAULT_FRAME_RATE),
  isBackupEnabled: z.catch(z.boolean(), false),
  isBackupWifiOnly: z.catch(z.boolean(), true),
  csvTimeFormat: z.catch(z.enum(['display', 'seconds']), 'display'),
  solo: z.catch(soloSettingsSchema, DEFAULT_SOLO_SETTINGS),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Parses stored settings. Returns the defaults if `json` is absent or not a JSON object. */
export function parseSettings(json: string | null): Settings {
  return parseJson(settingsSchema, json) ?? DEFAULT_SETTINGS;
}
