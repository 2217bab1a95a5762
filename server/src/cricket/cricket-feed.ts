// The cricket lookups and their cache lifetimes.
import { z } from 'zod';

import type { CacheEntry, FeedResource } from '@/feeds/cache';
import type { FeedContext } from '@/feeds/context';
import { DAY_MS, MINUTE_MS } from '@/feeds/durations';
import { buildUpstreamUrl, createUpstreamSignal, UpstreamError } from '@/feeds/upstream';

import { selectMatches } from './match-selection';
import { mergeMatchInfo } from './merge-match-info';
import { fetchCricketData } from './provider/client';
import { fetchMatchList } from './provider/match-list';
import { matchRowSchema } from './provider/match-row';
import { computeDetailBackoffMs, computeLifetimeMs, MIN_LIFETIME_MS } from './quota';
import { type Match, matchSchema } from './schemas';

const MIN_DETAIL_LIFETIME_MS = 10 * MINUTE_MS;
const TOSS_LEAD_TIME_MS = 30 * MINUTE_MS;

/** A refresh that fails has still cost hits, so every failure is cached for at least MIN_LIFETIME_MS. */
function rethrowWithBackoff(error: unknown): never {
  if (!(error instanceof UpstreamError) || error.backoffMs >= MIN_LIFETIME_MS) throw error;
  throw new UpstreamError(error.message, { cause: error.cause, backoffMs: MIN_LIFETIME_MS });
}

function getCachedEntry<Value>({ cache }: FeedContext, resource: FeedResource<Value>): Promise<CacheEntry<Value>> {
  return cache.getEntry({ ...resource, fetchValue: (signal) => resource.fetchValue(signal).catch(rethrowWithBackoff) });
}

export function getMatchList(context: FeedContext): Promise<CacheEntry<Match[]>> {
  return getCachedEntry(context, {
    key: buildUpstreamUrl(context.config.CRICKET_API_URL, '/currentMatches').href,
    schema: z.array(matchSchema),
    async fetchValue(signal) {
      const { matches, responseInfos } = await fetchMatchList(context.config, signal);
      return { value: selectMatches(matches), lifetimeMs: computeLifetimeMs(responseInfos, Date.now()) };
    },
  });
}

/** The score comes from the list, so the details are needed again only for the toss. */
function computeDetailLifetimeMs({ toss, state, startsAt }: Match): number {
  if (toss !== null || state === 'finished') return DAY_MS;
  const timeUntilTossMs = startsAt === null ? 0 : Date.parse(startsAt) - TOSS_LEAD_TIME_MS - Date.now();
  return Math.min(DAY_MS, Math.max(MIN_DETAIL_LIFETIME_MS, timeUntilTossMs));
}

function getMatchInfo(context: FeedContext, id: string, signal: AbortSignal): Promise<CacheEntry<Match>> {
  const { config, cache } = context;
  const request = { path: '/match_info', query: { id }, dataSchema: matchRowSchema };
  const backoffKey = buildUpstreamUrl(config.CRICKET_API_URL, request.path).href;
  return getCachedEntry(context, {
    key: buildUpstreamUrl(config.CRICKET_API_URL, request.path, request.query).href,
    schema: matchSchema,
    async fetchValue() {
      if (await cache.isBackoffActive(backoffKey)) {
        throw new UpstreamError('match_info call skipped: the remaining hits are reserved for the match list');
      }
      const { data: match, info } = await fetchCricketData(config, request, signal);
      const backoffMs = computeDetailBackoffMs(info, Date.now());
      if (backoffMs > 0) await cache.startBackoff(backoffKey, backoffMs);
      return { value: match, lifetimeMs: computeDetailLifetimeMs(match) };
    },
  });
}

/** Returns `null` for an `id` that is not in the list, so such an id costs no hit. */
export async function getMatchDetail(
  context: FeedContext,
  id: string,
): Promise<{ match: Match; fetchedAt: Date } | null> {
  // The timeout starts before the list is read, so that both lookups share it.
  const signal = createUpstreamSignal();
  const { value: matches, fetchedAt } = await getMatchList(context);
  const listed = matches.find((match) => match.id === id);
  if (listed === undefined) return null;

  try {
    const { value: detailed } = await getMatchInfo(context, id, signal);
    return { match: mergeMatchInfo(listed, detailed), fetchedAt };
  } catch (error) {
    if (!(error instanceof UpstreamError)) throw error;
    context.logger.warn({ error }, 'match_info failed; serving the listed row without the toss');
    return { match: listed, fetchedAt };
  }
}
