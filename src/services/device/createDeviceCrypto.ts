import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';

import type { Crypto } from '../Crypto';

export function createDeviceCrypto(): Crypto {
  return {
    createUuid: randomUUID,
    createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    calculateSha256: async (bytes) =>
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
  };
}
