import type { QueueContext } from './QueueContext';

/** Registers the current account if needed. Another phone that shares it can have deleted it. */
export async function ensureCurrentAccount({
  client,
  identity,
  verifiedInstallIds,
}: QueueContext): Promise<void> {
  const { isCreated } = await client.ensureAccount();
  if (isCreated) verifiedInstallIds.delete(identity.current.installId);
}
