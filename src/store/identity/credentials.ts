import { type Credentials, formatInstallId } from '@/domain/backup/identity';
import { createSecret, SECRET_LENGTH } from '@/domain/backup/recoveryCode';
import type { Crypto } from '@/services/Crypto';

/** The install ID is a hash of the secret, so a recovery code needs to hold only the secret. */
export async function deriveCredentials(crypto: Crypto, secret: string): Promise<Credentials> {
  const digest = await crypto.calculateSha256(new TextEncoder().encode(secret));
  return { installId: formatInstallId(digest), secret };
}

export function createCredentials(crypto: Crypto): Promise<Credentials> {
  return deriveCredentials(crypto, createSecret(crypto.createRandomBytes(SECRET_LENGTH)));
}
