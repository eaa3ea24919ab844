import type { Credentials } from '@/domain/backup/identity';
import type { CloudUsage, RemoteBackup } from '@/domain/backup/types';
import type { Server } from '@/services/Server';

import { ApiError, hasErrorCode, ignoreUnknownAccount } from './ApiError';
import { deserializeBackup } from './backupMetadata';
import {
  backupPageSchema,
  backupStatusSchema,
  parseResponse,
  type Schemas,
  tokenSchema,
  uploadProgressSchema,
} from './responseSchemas';
import { type ApiRequest, sendRequest } from './sendRequest';

/** One chunk completes within this timeout at 70 kbit/s. */
export const CHUNK_TIMEOUT_MS = 120_000;
const PAGE_SIZE = 100;

type AccountClientOptions = {
  server: Server;
  credentials: Credentials;
  /** Access tokens by install ID, shared between clients. */
  tokenCache: Map<string, string>;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
};

type Chunk = {
  /** Must span its whole buffer, because axios sends the buffer. */
  bytes: Uint8Array<ArrayBuffer>;
  sha256: Uint8Array;
  offset: number;
  clipSizeBytes: number;
};

/**
 * The server's calls for one account. Each rejects with an ApiError. Only `ensureAccount` and
 * `deleteAccount` register, so no other call can re-create a deleted account.
 */
export class AccountClient {
  constructor(private readonly options: AccountClientOptions) {}

  /** Requests and caches a new access token. */
  async requestToken(): Promise<string> {
    const { credentials, tokenCache } = this.options;
    tokenCache.delete(credentials.installId);
    const body = await this.sendAnonymous({
      method: 'post',
      path: '/tokens',
      data: credentials satisfies Schemas['TokenRequest'],
      expectedStatus: 200,
    });
    const { accessToken } = parseResponse(tokenSchema, body);
    tokenCache.set(credentials.installId, accessToken);
    return accessToken;
  }

  /** Registers the account if the server does not know it. */
  async ensureAccount(): Promise<{ isCreated: boolean }> {
    const accessToken = await this.getToken().catch(ignoreUnknownAccount);
    if (accessToken === null) await this.registerAccount();
    return { isCreated: accessToken === null };
  }

  /** Registers first, so that it also succeeds after a lost 204 and for an unregistered account. */
  async deleteAccount(): Promise<void> {
    try {
      await this.registerAccount();
    } catch (error) {
      // The ID can have another secret only if this account no longer exists.
      if (hasErrorCode(error, 'install_id_taken')) return;
      throw error;
    }
    await this.requestToken();
    await this.sendAuthorized({ method: 'delete', path: '/data/{installId}', expectedStatus: 204 });
    this.options.tokenCache.delete(this.options.credentials.installId);
  }

  /** Reads every page of the stored backups. */
  async listBackups(): Promise<{ backups: RemoteBackup[]; usage: CloudUsage }> {
    const backups: RemoteBackup[] = [];
    let page: Schemas['BackupPage'] | undefined;
    do {
      const body = await this.sendAuthorized({
        method: 'get',
        path: '/backup/{installId}',
        params: { limit: PAGE_SIZE, cursor: page?.nextCursor },
        expectedStatus: 200,
      });
      page = parseResponse(backupPageSchema, body);
      backups.push(...page.items.map(deserializeBackup));
    } while (page.nextCursor !== null);
    return { backups, usage: { usedBytes: page.usedBytes, quotaBytes: page.quotaBytes } };
  }

  async getStatus(videoId: string): Promise<Schemas['BackupStatus']> {
    const body = await this.sendAuthorized({
      method: 'get',
      path: '/backup/{installId}/{videoId}/status',
      pathParams: { videoId },
      expectedStatus: 200,
    });
    return parseResponse(backupStatusSchema, body);
  }

  async saveMetadata(videoId: string, metadata: Schemas['BackupMetadata']): Promise<void> {
    await this.sendAuthorized({
      method: 'put',
      path: '/backup/{installId}/{videoId}/metadata',
      pathParams: { videoId },
      data: metadata,
      expectedStatus: 204,
    });
  }

  async uploadChunk(
    videoId: string,
    { bytes, sha256, offset, clipSizeBytes }: Chunk,
  ): Promise<Schemas['UploadProgress']> {
    const body = await this.sendAuthorized({
      method: 'put',
      path: '/backup/{installId}/{videoId}',
      pathParams: { videoId },
      data: bytes.buffer,
      headers: {
        'Content-Type': 'application/octet-stream',
        'Content-Range': `bytes ${offset}-${offset + bytes.length - 1}/${clipSizeBytes}`,
        'Content-Digest': `sha-256=:${btoa(String.fromCharCode(...sha256))}:`,
      },
      timeout: CHUNK_TIMEOUT_MS,
      expectedStatus: 200,
    });
    return parseResponse(uploadProgressSchema, body);
  }

  /** Downloads bytes [start, end) of a stored clip. */
  async downloadRange(
    videoId: string,
    start: number,
    end: number,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const body = await this.sendAuthorized({
      method: 'get',
      path: '/backup/{installId}/{videoId}',
      pathParams: { videoId },
      headers: { Range: `bytes=${start}-${end - 1}` },
      responseType: 'arraybuffer',
      timeout: CHUNK_TIMEOUT_MS,
      expectedStatus: 206,
    });
    const bytes = new Uint8Array(body as ArrayBuffer);
    if (bytes.length !== end - start) {
      throw new ApiError('invalid_response', `range [${start}, ${end}) has ${bytes.length} bytes`);
    }
    return bytes;
  }

  async deleteBackup(videoId: string): Promise<void> {
    await this.sendAuthorized({
      method: 'delete',
      path: '/backup/{installId}/{videoId}',
      pathParams: { videoId },
      expectedStatus: 204,
    });
  }

  private async registerAccount(): Promise<void> {
    await this.sendAnonymous({
      method: 'put',
      path: '/installs/{installId}',
      data: { secret: this.options.credentials.secret } satisfies Schemas['RegistrationRequest'],
      expectedStatus: 204,
    });
  }

  private async getToken(): Promise<string> {
    const { credentials, tokenCache } = this.options;
    return tokenCache.get(credentials.installId) ?? this.requestToken();
  }

  private sendAnonymous(request: ApiRequest): Promise<unknown> {
    const { server, credentials, signal } = this.options;
    const pathParams = { installId: credentials.installId, ...request.pathParams };
    return sendRequest(server, { ...request, pathParams, signal });
  }

  /** Repeats the request once with a new token if the cached one has expired. */
  private async sendAuthorized(request: ApiRequest): Promise<unknown> {
    const sendWithToken = (accessToken: string): Promise<unknown> =>
      this.sendAnonymous({
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
      });
    try {
      return await sendWithToken(await this.getToken());
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
      return sendWithToken(await this.requestToken());
    }
  }
}
