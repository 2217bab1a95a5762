import { z } from 'zod';

import type { Config } from '@/config';
import type { Match } from '@/cricket/schemas';
import { createRowListSchema, parseUpstreamData } from '@/feeds/upstream';

import { fetchCricketData, type ResponseInfo } from './client';
import { matchRowSchema } from './match-row';
import { shortRowSchema } from './short-row';

export const PAGE_SIZE = 25;

/** Bounds the hits that one refresh can cost, whatever `totalRows` says. */
const MAX_ROW_COUNT = 10 * PAGE_SIZE;

const pageSchema = z.array(z.unknown());

type Page = { data: unknown[]; info: ResponseInfo };

/** The rows are in no order, so any page can hold a live match. */
async function fetchCurrentPages(config: Config, signal: AbortSignal): Promise<Page[]> {
  function fetchPage(offset: number): Promise<Page> {
    const query = { offset: String(offset) };
    return fetchCricketData(config, { path: '/currentMatches', query, dataSchema: pageSchema }, signal);
  }

  const firstPage = await fetchPage(0);
  const rowCount = Math.min(firstPage.info.totalRows, MAX_ROW_COUNT);
  const laterPages: Promise<Page>[] = [];
  for (let offset = PAGE_SIZE; offset < rowCount; offset += PAGE_SIZE) laterPages.push(fetchPage(offset));
  return [firstPage, ...(await Promise.all(laterPages))];
}

/** Merges `/currentMatches`, which has no fixtures, with `/cricScore`. Also returns the `info` of each response. */
export async function fetchMatchList(
  config: Config,
  signal: AbortSignal,
): Promise<{ matches: Match[]; responseInfos: ResponseInfo[] }> {
  const [currentPages, shortPage] = await Promise.all([
    fetchCurrentPages(config, signal),
    fetchCricketData(config, { path: '/cricScore', dataSchema: pageSchema }, signal),
  ]);
  const currentRows = currentPages.flatMap((page) => page.data);
  const currentMatches = parseUpstreamData(createRowListSchema(matchRowSchema), currentRows);
  const shortMatches = parseUpstreamData(createRowListSchema(shortRowSchema), shortPage.data);

  // A full row replaces the short row with the same id.
  const matchesById = new Map([...shortMatches, ...currentMatches].map((match) => [match.id, match]));
  return { matches: [...matchesById.values()], responseInfos: [...currentPages, shortPage].map((page) => page.info) };
}
