import type { AccountClient } from '@/api/AccountClient';
import type { Credentials, Identity } from '@/domain/backup/identity';

import type { EndpointContext } from '../databaseApi';

/** The comparisons that list an account's backups, which is too slow to repeat in every run. */
export const ACCOUNT_CHECKS = ['storedVideos', 'formerAccounts'] as const;
export type AccountCheck = (typeof ACCOUNT_CHECKS)[number];

/** What the steps of one run of the backup queue share. */
export type QueueContext = EndpointContext & {
  /** Aborts when the identity is about to change. It also aborts the clients' requests. */
  signal: AbortSignal;
  /** The identity at the start of the run. */
  identity: Identity;
  /** The client of the current account. */
  client: AccountClient;
  createClient(credentials: Credentials): AccountClient;
  /** Outlives the run. A step adds a check when it may have changed that check's result. */
  dueChecks: Set<AccountCheck>;
};
