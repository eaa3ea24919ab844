import { parseSettings } from './settings';

it.each([null, '', '[1', '7'])('returns the defaults for json %j', (json) => {
  expect(parseSettings(json)).toMatchObject({
    defaultFrameRate: 60,
    isBackupEnabled: false,
    isBackupWifiOnly: true,
  });
});

it('keeps valid fields when another field is invalid', () => {
  const settings = parseSettings('{"defaultFrameRate": 55, "isBackupEnabled": true}');

  expect(settings).toMatchObject({ defaultFrameRate: 60, isBackupEnabled: true });
});
