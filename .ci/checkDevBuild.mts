// dev/ is an Expo project of its own. Fails if its native build would lack a production module.
import assert from 'node:assert/strict';

import { listNativePackages } from './listNativePackages.mts';

for (const platform of ['ios', 'android'] as const) {
  const devPackages = listNativePackages(platform, 'dev');
  const missingPackages = listNativePackages(platform).filter(
    (name) => !devPackages.includes(name),
  );
  assert.deepEqual(
    missingPackages,
    [],
    `the ${platform} dev build lacks ${missingPackages.join(', ')}`,
  );
  console.log(`${platform}: the dev build links ${devPackages.length} native packages`);
}
