import { z } from 'zod/mini';

import { parseJson } from '../parseJson';

const credentialsSchema = z.object({ installId: z.string(), secret: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

const identitySchema = z.object({
  /** The account that this phone backs up to. */
  current: credentialsSchema,
  /** Accounts that a restore replaced. Each is deleted once `current` stores all of its clips. */
  former: z.array(credentialsSchema),
  /** Accounts whose deletion the user requested and the server has not confirmed. */
  pendingDeletion: z.array(credentialsSchema),
  /** The state of the latest local wipe. */
  wipeState: z.enum(['none', 'started', 'failed', 'done']),
  /** True until the user acknowledges that `current` replaces an account whose secret was lost. */
  hasLostSecret: z.boolean(),
});
/** Stored as one value, so that every transition is atomic. */
export type Identity = z.infer<typeof identitySchema>;

export type DeletionStatus = 'none' | 'wiping' | 'failed' | 'pending' | 'confirmed';

/** Formats the first 16 bytes of `digest` as a version 8 UUID (RFC 9562). */
export function formatInstallId(digest: Uint8Array): string {
  const bytes = Array.from(digest.subarray(0, 16));
  bytes[6] = (bytes[6] & 0x0f) | 0x80;
  bytes[8] = (bytes[8] & 0x3f) | 0x80;
  const hex = bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function createIdentity(current: Credentials, hasLostSecret: boolean): Identity {
  return { current, former: [], pendingDeletion: [], wipeState: 'none', hasLostSecret };
}

/** Returns null if `json` is absent or invalid. */
export function parseIdentity(json: string | null): Identity | null {
  return parseJson(identitySchema, json);
}

function omitAccount(accounts: Credentials[], { installId }: Credentials): Credentials[] {
  return accounts.filter((account) => account.installId !== installId);
}

/** Lists the accounts that can hold a copy of one of this phone's videos. */
export function listLiveAccounts({ current, former }: Identity): Credentials[] {
  return [current, ...former];
}

export function adoptAccount(identity: Identity, account: Credentials): Identity {
  return {
    ...identity,
    current: account,
    former: omitAccount(listLiveAccounts(identity), account),
    hasLostSecret: false,
  };
}

/** Drops the credentials of an account that the server has deleted. */
export function removeAccount(identity: Identity, account: Credentials): Identity {
  return {
    ...identity,
    former: omitAccount(identity.former, account),
    pendingDeletion: omitAccount(identity.pendingDeletion, account),
  };
}

/** Queues every known account for deletion, and continues as `newAccount`. */
export function startWipe(identity: Identity, newAccount: Credentials): Identity {
  return {
    current: newAccount,
    former: [],
    pendingDeletion: [...identity.pendingDeletion, ...listLiveAccounts(identity)],
    wipeState: 'started',
    hasLostSecret: false,
  };
}

/** A build without a server has uploaded nothing, so it has no confirmation to wait for. */
export function getDeletionStatus(
  { wipeState, pendingDeletion }: Identity,
  hasServer: boolean,
): DeletionStatus {
  if (wipeState === 'started') return 'wiping';
  if (wipeState === 'failed') return 'failed';
  if (hasServer && pendingDeletion.length > 0) return 'pending';
  return wipeState === 'done' ? 'confirmed' : 'none';
}
