import type { Match } from './schemas';

const STATE_RANKS: Record<Match['state'], number> = { live: 0, finished: 1, stale: 1, upcoming: 2 };

function isLiveIndiaMatch({ state, teams }: Match): boolean {
  return state === 'live' && teams.some(({ name }) => /^India\b/.test(name ?? ''));
}

/** Ascends with the start for an upcoming match and descends otherwise. A match without a date sorts last. */
function getStartSortKey({ state, startsAt, startDate }: Match): number {
  const start = startsAt ?? startDate;
  if (start === null) return Number.MAX_SAFE_INTEGER;
  return state === 'upcoming' ? Date.parse(start) : -Date.parse(start);
}

/** Returns live matches with India's first, then recent ones from the latest, then upcoming ones from the earliest. */
export function sortMatches(matches: Match[]): Match[] {
  return matches.toSorted(
    (first, second) =>
      STATE_RANKS[first.state] - STATE_RANKS[second.state] ||
      Number(isLiveIndiaMatch(second)) - Number(isLiveIndiaMatch(first)) ||
      getStartSortKey(first) - getStartSortKey(second),
  );
}
