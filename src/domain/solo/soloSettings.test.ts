import { soloSettingsSchema } from './soloSettings';

it('replaces only the stored field that is out of range', () => {
  const settings = soloSettingsSchema.parse({ clipCount: 51, restSec: 90 });

  expect(settings).toMatchObject({ clipCount: 3, restSec: 90 });
});
