import { type SQL, sql } from 'drizzle-orm';

import type { Session } from '../Database';

// Bulk data crosses the SQLite boundary as one JSON string. The native JSON parsers are several
// times faster than per-row mapping without a JIT, and no statement nears the parameter limit.

/** Runs `query`, which must yield exactly one JSON text, and parses it. */
export async function selectJson<Result>(session: Session, query: SQL): Promise<Result> {
  const [[json]] = await session.values<[string]>(query);
  return JSON.parse(json) as Result;
}

/** Returns a subquery that yields `keys`, for use after IN. */
export function createKeySubquery(keys: readonly number[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(keys)}))`;
}
