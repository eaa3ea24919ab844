import { createHash, randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/responseSchemas';

export type FakeRequest = {
  /** The method and the path with `:id` for each UUID, such as "PUT /backup/:id/:id". */
  route: string;
  /** The UUIDs in the path: the install ID, then the video ID. */
  ids: string[];
  params: { cursor?: string; limit?: number };
  /** Keyed by lowercase name. */
  headers: Record<string, string>;
  body: Buffer;
};

/** `body` is sent as bytes if it is a Buffer, and otherwise as JSON. */
export type FakeResponse = { status: number; body?: unknown };

type Backup = { bytes: Buffer; sizeBytes: number; metadata: Schemas['BackupMetadata'] | null };
type Account = { secret: string; accessTokens: Set<string>; backups: Map<string, Backup> };

export function createErrorResponse(status: number, code: Schemas['ErrorCode']): FakeResponse {
  return { status, body: { code, message: code } };
}

function isStored({ bytes, sizeBytes }: Backup): boolean {
  return sizeBytes > 0 && bytes.length === sizeBytes;
}

function getProgress(videoId: string, backup: Backup): Schemas['UploadProgress'] {
  return { offset: backup.bytes.length, remoteKey: isStored(backup) ? videoId : null };
}

function parseIntegers(header: string): number[] {
  return (header.match(/\d+/g) ?? []).map(Number);
}

/** The calls of backend/openapi.json, over a map of objects by install ID and video ID. */
export class FakeBackend {
  readonly accounts = new Map<string, Account>();
  quotaBytes = 50_000_000_000;
  maxClipBytes = 8_000_000_000;
  maxPageSize = 100;

  getUsage(installId: string): Omit<Schemas['UsageEvent'], 'type'> {
    const backups = [...(this.accounts.get(installId)?.backups.values() ?? [])];
    const usedBytes = backups.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    return { usedBytes, quotaBytes: this.quotaBytes };
  }

  handleRequest(request: FakeRequest): FakeResponse {
    if (request.route === 'PUT /installs/:id') return this.registerInstall(request);
    if (request.route === 'POST /tokens') return this.createToken(request);

    const [installId, videoId] = request.ids;
    const account = this.accounts.get(installId);
    if (!account?.accessTokens.has(request.headers.authorization?.replace('Bearer ', ''))) {
      return createErrorResponse(401, 'invalid_token');
    }
    const { backups } = account;
    const backup = backups.get(videoId) ?? { bytes: Buffer.alloc(0), sizeBytes: 0, metadata: null };

    switch (request.route) {
      case 'GET /backup/:id':
        return this.listBackups(request, account);
      case 'GET /backup/:id/:id/status':
        return {
          status: 200,
          body: { ...getProgress(videoId, backup), hasMetadata: backup.metadata !== null },
        };
      case 'PUT /backup/:id/:id/metadata':
        backups.set(videoId, { ...backup, metadata: JSON.parse(request.body.toString()) });
        return { status: 204 };
      case 'PUT /backup/:id/:id':
        return this.storeChunk(request, account, backup);
      case 'GET /backup/:id/:id': {
        if (!isStored(backup)) return createErrorResponse(404, 'not_found');
        const [first, last] = parseIntegers(request.headers.range);
        return { status: 206, body: backup.bytes.subarray(first, last + 1) };
      }
      case 'DELETE /backup/:id/:id':
        backups.delete(videoId);
        return { status: 204 };
      case 'DELETE /data/:id':
        this.accounts.delete(installId);
        return { status: 204 };
      default:
        return createErrorResponse(404, 'not_found');
    }
  }

  private registerInstall({ ids: [installId], body }: FakeRequest): FakeResponse {
    const { secret }: Schemas['RegistrationRequest'] = JSON.parse(body.toString());
    const account = this.accounts.get(installId);
    if (account && account.secret !== secret) return createErrorResponse(409, 'install_id_taken');
    if (!account)
      this.accounts.set(installId, { secret, accessTokens: new Set(), backups: new Map() });
    return { status: 204 };
  }

  private createToken({ body }: FakeRequest): FakeResponse {
    const { installId, secret }: Schemas['TokenRequest'] = JSON.parse(body.toString());
    const account = this.accounts.get(installId);
    if (account?.secret !== secret) return createErrorResponse(401, 'invalid_credentials');
    const accessToken = randomUUID();
    account.accessTokens.add(accessToken);
    return { status: 200, body: { accessToken, expiresInSeconds: 900 } };
  }

  private listBackups({ ids: [installId], params }: FakeRequest, account: Account): FakeResponse {
    const remainingItems = [...account.backups]
      .filter(([videoId, backup]) => isStored(backup) && videoId > (params.cursor ?? ''))
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([remoteKey, { sizeBytes, metadata }]) => ({
        remoteKey,
        sizeBytes,
        metadata,
        storedAt: new Date().toISOString(),
      }));
    const items = remainingItems.slice(0, Math.min(params.limit ?? Infinity, this.maxPageSize));
    const hasNextPage = items.length < remainingItems.length;
    const nextCursor = hasNextPage ? items[items.length - 1].remoteKey : null;
    const page: Schemas['BackupPage'] = { ...this.getUsage(installId), items, nextCursor };
    return { status: 200, body: page };
  }

  private storeChunk(
    { ids: [installId, videoId], headers, body }: FakeRequest,
    account: Account,
    backup: Backup,
  ): FakeResponse {
    const [first, last, sizeBytes] = parseIntegers(headers['content-range']);
    const digest = `sha-256=:${createHash('sha256').update(body).digest('base64')}:`;
    const usedBytes = this.getUsage(installId).usedBytes - backup.sizeBytes + sizeBytes;
    if (sizeBytes > this.maxClipBytes) return createErrorResponse(413, 'clip_too_large');
    if (usedBytes > this.quotaBytes) return createErrorResponse(413, 'quota_exceeded');
    if (body.length !== last - first + 1) return createErrorResponse(400, 'length_mismatch');
    if (headers['content-digest'] !== digest) return createErrorResponse(400, 'digest_mismatch');
    if (first > backup.bytes.length) return createErrorResponse(409, 'offset_mismatch');

    const bytes = Buffer.concat([backup.bytes, body.subarray(backup.bytes.length - first)]);
    const nextBackup = { ...backup, bytes, sizeBytes };
    account.backups.set(videoId, nextBackup);
    return { status: 200, body: getProgress(videoId, nextBackup) };
  }
}
