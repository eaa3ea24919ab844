import type { AccountClient } from '@/api/AccountClient';
import type { Credentials, Identity } from '@/domain/backup/identity';

import type { EndpointContext } from '../databaseApi';

/** What the steps of one run of the backup queue share. */
export type QueueContext = EndpointContext & {
  /** Aborts when the identity is about to change. It also aborts the clients' requests. */
  signal: AbortSignal;
  /** The identity at the start of the run. */
  identity: Identity;
  /** The client of the current account. */
  client: AccountClient;
  createClient(credentials: Credentials): AccountClient;
  /** The accounts whose stored clips were compared with the videos' states since the launch. */
  verifiedInstallIds: Set<string>;
};
