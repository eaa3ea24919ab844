import type { ZodMiniType } from 'zod/mini';

/** Returns null if `json` is absent, is malformed or does not match `schema`. */
export function parseJson<Value>(schema: ZodMiniType<Value>, json: string | null): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
