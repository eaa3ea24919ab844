import { getTableColumns } from 'drizzle-orm';

import type { CachedEntitlement } from '@/domain/entitlement/entitlement';

import type { Session } from './Database';
import { entitlement } from './schema/entitlement';

const ROW_ID = 1;

const { id: idColumn, ...valueColumns } = getTableColumns(entitlement);

export async function findEntitlement(session: Session): Promise<CachedEntitlement | null> {
  const [cached] = await session.select(valueColumns).from(entitlement);
  return cached ?? null;
}

export async function saveEntitlement(session: Session, cached: CachedEntitlement): Promise<void> {
  await session
    .insert(entitlement)
    .values({ id: ROW_ID, ...cached })
    .onConflictDoUpdate({ target: idColumn, set: cached });
}
