import type { CloudUsage } from '@/domain/backup/types';
import { parseJson } from '@/domain/parseJson';
import type { Server } from '@/services/Server';

import { type Schemas, usageSchema } from './responseSchemas';

type UsageSocketOptions = {
  installId: string;
  accessToken: string;
  onUsage(usage: CloudUsage): void;
  onClose(): void;
};

/** Reports the usage in each of the account's events. Returns a function that closes the socket. */
export function openUsageSocket(
  server: Server,
  { installId, accessToken, onUsage, onClose }: UsageSocketOptions,
): () => void {
  const authentication: Schemas['AuthenticateMessage'] = { type: 'authenticate', accessToken };
  return server.openSocket({
    url: `${server.baseUrl}/events/${installId}`.replace(/^http/, 'ws'),
    firstMessage: JSON.stringify(authentication),
    onMessage(message) {
      const usage = parseJson(usageSchema, message);
      if (usage) onUsage(usage);
    },
    onClose,
  });
}
