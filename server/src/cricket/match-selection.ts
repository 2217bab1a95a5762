import type { Match } from './schemas';

const SECTION_STATES: Match['state'][][] = [['live'], ['finished', 'stale'], ['upcoming']];

/** Bounds the response that a phone downloads every 30 s. */
const MAX_SECTION_MATCH_COUNT = 25;

function isIndiaMatch({ teams }: Match): boolean {
  return teams.some(({ name }) => /^India\b/.test(name ?? ''));
}

function isLiveIndiaMatch(match: Match): boolean {
  return match.state === 'live' && isIndiaMatch(match);
}

/** Ascends with the start for an upcoming match and descends otherwise. A match without a date sorts last. */
function getStartSortKey({ state, startsAt, startDate }: Match): number {
  const start = startsAt ?? startDate;
  if (start === null) return Number.MAX_SAFE_INTEGER;
  return state === 'upcoming' ? Date.parse(start) : -Date.parse(start);
}

function compareMatches(first: Match, second: Match): number {
  const indiaOrder = Number(isLiveIndiaMatch(second)) - Number(isLiveIndiaMatch(first));
  return indiaOrder || getStartSortKey(first) - getStartSortKey(second);
}

/** Returns, in display order, every live match, every match of an India team, and the nearest results and fixtures. */
export function selectMatches(matches: Match[]): Match[] {
  return SECTION_STATES.flatMap((states) =>
    matches
      .filter(({ state }) => states.includes(state))
      .sort(compareMatches)
      .filter((match, index) => match.state === 'live' || isIndiaMatch(match) || index < MAX_SECTION_MATCH_COUNT),
  );
}
