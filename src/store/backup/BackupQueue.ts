import { AccountClient } from '@/api/AccountClient';
import type { Credentials } from '@/domain/backup/identity';

import { Backoff } from './Backoff';
import { selectIsOnline } from './backupSlice';
import { enqueueNewVideos, scheduleBackgroundTask } from './prepareQueue';
import { ACCOUNT_CHECKS, type QueueContext } from './QueueContext';
import { reconcileAccounts } from './reconcileAccounts';
import { refreshDeviceConditions } from './refreshDeviceConditions';
import { runRemoteDeletions } from './runRemoteDeletions';
import { findNextTransfer, runTransfer } from './runTransfer';
import { SerialWorker } from './SerialWorker';
import type { EndpointContext } from '../databaseApi';
import { loadIdentity } from '../identity/identityThunks';
import type { AppThunk, StoreContext } from '../types';

/**
 * Performs the deletions, downloads and uploads that the database and the identity list, one
 * request at a time. The work is stored, so a run can end at any point and the next one resumes.
 */
export class BackupQueue {
  private readonly tokenCache = new Map<string, string>();
  private readonly dueChecks = new Set(ACCOUNT_CHECKS);
  // Each kind of work has its own backoff, so one that keeps failing does not block the others.
  private readonly backoffs = {
    run: new Backoff(() => this.requestRun()),
    deletion: new Backoff(() => this.requestRun()),
    transfer: new Backoff(() => this.requestRun()),
    reconciliation: new Backoff(() => this.requestRun()),
  };
  private readonly worker = new SerialWorker((signal) =>
    this.backoffs.run.attemptJob(() => this.runSteps(signal)),
  );

  constructor(private readonly context: EndpointContext) {}

  requestRun(): void {
    this.worker.requestRun();
  }

  /** Requests a run that does not wait for the pending retry delays. */
  requestImmediateRun(): void {
    this.resetBackoffs();
    this.requestRun();
  }

  /** Runs `action` while no request is in flight. Every change of the current account uses it. */
  suspendDuring(action: () => Promise<void>): Promise<void> {
    return this.worker.suspendDuring(() => {
      this.resetBackoffs();
      ACCOUNT_CHECKS.forEach((check) => this.dueChecks.add(check));
      return action();
    });
  }

  /** Resolves when the remaining work, if any, is paused or waits for a retry. */
  waitUntilIdle(): Promise<void> {
    return this.worker.waitUntilIdle();
  }

  createClient(credentials: Credentials, signal?: AbortSignal): AccountClient {
    const { server } = this.context.services;
    return new AccountClient({ server, credentials, tokenCache: this.tokenCache, signal });
  }

  private resetBackoffs(): void {
    Object.values(this.backoffs).forEach((backoff) => backoff.reset());
  }

  private async runSteps(signal: AbortSignal): Promise<void> {
    const { dispatch, getState, services } = this.context;
    await dispatch(refreshDeviceConditions());
    const identity = await dispatch(loadIdentity());
    if (services.server.baseUrl === null) return;

    const context: QueueContext = {
      ...this.context,
      signal,
      identity,
      client: this.createClient(identity.current, signal),
      createClient: (credentials) => this.createClient(credentials, signal),
      dueChecks: this.dueChecks,
    };
    await enqueueNewVideos(context);
    await scheduleBackgroundTask(context);
    if (!selectIsOnline(getState())) return;

    const { backoffs } = this;
    await backoffs.deletion.attemptJob(() => runRemoteDeletions(context));
    const transfer = await findNextTransfer(context);
    if (transfer) {
      await backoffs.transfer.attemptJob(async () => {
        await runTransfer(context, transfer, backoffs.transfer);
        this.dueChecks.add('formerAccounts');
        this.requestRun();
      });
    } else {
      await backoffs.reconciliation.attemptJob(() => reconcileAccounts(context));
    }
  }
}

const queuesByContext = new WeakMap<StoreContext, BackupQueue>();

/** Returns the store's queue. */
export function getBackupQueue(): AppThunk<BackupQueue> {
  return (dispatch, getState, context) => {
    const queue =
      queuesByContext.get(context) ?? new BackupQueue({ ...context, dispatch, getState });
    queuesByContext.set(context, queue);
    return queue;
  };
}
