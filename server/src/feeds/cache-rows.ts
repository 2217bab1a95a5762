import { eq, lte } from 'drizzle-orm';

import type { Database } from '@/db/database';

import { feedCache } from './tables';
import { UPSTREAM_TIMEOUT_MS } from './upstream';

type CacheRow = typeof feedCache.$inferSelect;
type CacheRowState = Omit<CacheRow, 'key'>;

export function buildRowState(status: CacheRow['status'], lifetimeMs: number, payload: unknown = null): CacheRowState {
  const now = Date.now();
  return { status, payload, fetchedAt: new Date(now), expiresAt: new Date(now + lifetimeMs) };
}

/**
 * Marks a missing or expired row as pending, and returns whether this call did so. Of concurrent callers, one wins.
 * The claim expires with the upstream timeout, so an instance that crashes does not block `key`.
 */
export async function claimCacheRow(database: Database, key: string): Promise<boolean> {
  const state = buildRowState('pending', UPSTREAM_TIMEOUT_MS);
  const { rowCount } = await database
    .insert(feedCache)
    .values({ key, ...state })
    .onConflictDoUpdate({ target: feedCache.key, set: state, setWhere: lte(feedCache.expiresAt, state.fetchedAt) });
  return rowCount === 1;
}

export async function findCacheRow(database: Database, key: string): Promise<CacheRow | undefined> {
  const [row] = await database.select().from(feedCache).where(eq(feedCache.key, key));
  return row;
}

export async function saveCacheRow(database: Database, key: string, state: CacheRowState): Promise<void> {
  await database
    .insert(feedCache)
    .values({ key, ...state })
    .onConflictDoUpdate({ target: feedCache.key, set: state });
}

export async function deleteCacheRow(database: Database, key: string): Promise<void> {
  await database.delete(feedCache).where(eq(feedCache.key, key));
}

export async function purgeExpiredCacheRows(database: Database): Promise<void> {
  await database.delete(feedCache).where(lte(feedCache.expiresAt, new Date()));
}
