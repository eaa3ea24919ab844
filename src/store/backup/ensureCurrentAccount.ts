import type { QueueContext } from './QueueContext';

/** Registers the current account if needed. Another phone that shares it can have deleted it. */
export async function ensureCurrentAccount({ client, dueChecks }: QueueContext): Promise<void> {
  const { isCreated } = await client.ensureAccount();
  if (isCreated) dueChecks.add('storedVideos');
}
