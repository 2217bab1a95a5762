import { findTeamIndex } from './provider/fields';
import type { Match } from './schemas';

/** Completes `listed` from `detailed`, which can be older and can list the teams in the opposite order. */
export function mergeMatchInfo(listed: Match, detailed: Match): Match {
  function toListedIndex(teamIndex: number | null): number | null {
    return teamIndex === null ? null : findTeamIndex(listed.teams, detailed.teams[teamIndex]?.name ?? null);
  }

  const tossIndex = toListedIndex(detailed.toss?.teamIndex ?? null);
  const areBothFinished = listed.state === 'finished' && detailed.state === 'finished';
  const hasFinalInnings = areBothFinished && detailed.innings.length >= listed.innings.length;
  return {
    ...listed,
    label: listed.label ?? detailed.label,
    series: listed.series ?? detailed.series,
    venue: listed.venue ?? detailed.venue,
    isMultiDay: listed.isMultiDay || detailed.isMultiDay,
    winnerIndex: listed.winnerIndex ?? toListedIndex(detailed.winnerIndex),
    toss: detailed.toss === null || tossIndex === null ? null : { ...detailed.toss, teamIndex: tossIndex },
    innings: hasFinalInnings
      ? detailed.innings.map((innings) => ({ ...innings, teamIndex: toListedIndex(innings.teamIndex) }))
      : listed.innings,
  };
}
