import { z } from 'zod/mini';

import { MARKER_KINDS } from '@/domain/timing/types';

import { ApiError } from './ApiError';
import type { components } from './schema.generated';

export type Schemas = components['schemas'];
type ResponseSchema<Name extends keyof Schemas> = z.ZodMiniType<Schemas[Name]>;

export const tokenSchema: ResponseSchema<'TokenResponse'> = z.object({
  accessToken: z.string(),
  expiresInSeconds: z.number(),
});

const progressFields = { offset: z.int(), remoteKey: z.nullable(z.guid()) };
export const uploadProgressSchema: ResponseSchema<'UploadProgress'> = z.object(progressFields);
export const backupStatusSchema: ResponseSchema<'BackupStatus'> = z.object({
  ...progressFields,
  hasMetadata: z.boolean(),
});

const pointSchema = z.object({ x: z.number(), y: z.number() });
const metadataSchema: ResponseSchema<'BackupMetadata'> = z.object({
  schemaVersion: z.literal(1),
  title: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  slowMotionFactor: z.number(),
  guideLine: z.nullable(z.object({ start: pointSchema, end: pointSchema })),
  markers: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(MARKER_KINDS),
      timeMs: z.int(),
      label: z.nullable(z.string()),
      order: z.int(),
    }),
  ),
});

/** The fields that every page and every event has. */
export const usageSchema = z.object({ usedBytes: z.int(), quotaBytes: z.int() });

export const backupPageSchema: ResponseSchema<'BackupPage'> = z.extend(usageSchema, {
  nextCursor: z.nullable(z.string()),
  items: z.array(
    z.object({
      // remoteKey becomes part of a file path.
      remoteKey: z.guid(),
      sizeBytes: z.int(),
      storedAt: z.string(),
      metadata: z.nullable(metadataSchema),
    }),
  ),
});

/** Throws an ApiError if `body` does not match `schema`. */
export function parseResponse<Body>(schema: z.ZodMiniType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new ApiError('invalid_response', z.prettifyError(result.error));
  return result.data;
}
