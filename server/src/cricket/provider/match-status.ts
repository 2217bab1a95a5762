// Reads the state of a match mainly from its status text, because the provider's flags often contradict it.
import type { Match } from '@/cricket/schemas';
import { DAY_MS } from '@/feeds/durations';

import { findTeamIndex } from './fields';

const WINNER_PATTERN = /([^(]+?) won (?:by|the (?:\w+ )?super over)/i;
const NO_WINNER_PATTERN = /\b(drawn|no result|abandoned|cancelled)\b/i;
const FIXTURE_PATTERN = /^Match (starts at|not started)/i;
const DAY_PATTERN = /^Day \d/i;

const MAX_LIVE_AGE_MS = 2 * DAY_MS;
const MAX_MULTI_DAY_LIVE_AGE_MS = 6 * DAY_MS;

type MatchFacts = Pick<Match, 'label' | 'teams' | 'innings' | 'startDate' | 'startsAt'>;
type ProviderStatus = { status: string; matchType: string | null; matchStarted: boolean; matchEnded: boolean };

function hasResult(status: string): boolean {
  if (WINNER_PATTERN.test(status)) return true;
  // `Day 2: Play abandoned` ends the day and not the match.
  if (DAY_PATTERN.test(status)) return /\bdrawn\b/i.test(status);
  return NO_WINNER_PATTERN.test(status) || (/\btied\b/i.test(status) && !/super over/i.test(status));
}

function isBeforeToss({ innings }: MatchFacts, { status, matchStarted, matchEnded }: ProviderStatus): boolean {
  if (innings.length > 0) return false;
  return FIXTURE_PATTERN.test(status) || (!matchStarted && !matchEnded && !/ opt to /i.test(status));
}

/** `matchType` is missing from some Tests. */
function isMultiDayMatch({ label }: MatchFacts, { status, matchType }: ProviderStatus): boolean {
  return matchType === 'test' || /\bTest\b/i.test(label ?? '') || DAY_PATTERN.test(status);
}

function isOverdue(facts: MatchFacts, providerStatus: ProviderStatus): boolean {
  const start = facts.startsAt ?? facts.startDate;
  const maxAgeMs = isMultiDayMatch(facts, providerStatus) ? MAX_MULTI_DAY_LIVE_AGE_MS : MAX_LIVE_AGE_MS;
  return start !== null && Date.now() - Date.parse(start) > maxAgeMs;
}

function getState(facts: MatchFacts, providerStatus: ProviderStatus): Match['state'] {
  const { status, matchEnded } = providerStatus;
  if (hasResult(status)) return 'finished';
  if (isBeforeToss(facts, providerStatus)) return isOverdue(facts, providerStatus) ? 'stale' : 'upcoming';
  if (matchEnded && !DAY_PATTERN.test(status)) return 'finished';
  return isOverdue(facts, providerStatus) ? 'stale' : 'live';
}

export function parseStatus(
  facts: MatchFacts,
  providerStatus: ProviderStatus,
): Pick<Match, 'state' | 'isMultiDay' | 'statusText' | 'winnerIndex'> {
  const { status } = providerStatus;
  const state = getState(facts, providerStatus);
  // The text of a fixture states its start in GMT, and that of a stale match is no longer true.
  const hasUsableText = status !== '' && !FIXTURE_PATTERN.test(status) && state !== 'stale';
  return {
    state,
    isMultiDay: isMultiDayMatch(facts, providerStatus),
    statusText: hasUsableText ? status : null,
    winnerIndex: findTeamIndex(facts.teams, WINNER_PATTERN.exec(status)?.[1] ?? null),
  };
}
