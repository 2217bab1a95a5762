import { parseStatusText } from './status-phrases';

const BALLS_PER_OVER = 6;
const WICKETS_PER_INNINGS = 10;

export type Innings = {
  teamIndex: number | null;
  /** `null` when the batting order is unknown. */
  number: number | null;
  runCount: number;
  wicketCount: number;
  ballCount: number;
};

type MatchScore = { state: string; innings: Innings[]; statusText: string | null; winnerIndex: number | null };

export type TeamScore = {
  teamIndex: number;
  innings: Innings[];
  /** `high` for the team that is batting or has won, `low` for its opponent, and `normal` when there is neither. */
  emphasis: 'high' | 'normal' | 'low';
};

type Chase = { runCount: number; target: number; runRate: string | null; requiredRunRate: string | null };

/** "214/4", or "169" when all out. */
export function formatScore({ runCount, wicketCount }: Innings): string {
  return wicketCount >= WICKETS_PER_INNINGS ? String(runCount) : `${runCount}/${wicketCount}`;
}

/** "38.2" for 38 overs and 2 balls, and "50" for whole overs. */
export function formatOvers(ballCount: number): string {
  const overCount = Math.floor(ballCount / BALLS_PER_OVER);
  const extraBallCount = ballCount % BALLS_PER_OVER;
  return extraBallCount === 0 ? String(overCount) : `${overCount}.${extraBallCount}`;
}

/** Returns the runs per over, or `null` when `ballCount` is 0. */
export function formatRunRate(runCount: number, ballCount: number): string | null {
  return ballCount === 0 ? null : ((runCount * BALLS_PER_OVER) / ballCount).toFixed(2);
}

export function findCurrentInnings({ state, innings }: MatchScore): Innings | null {
  const lastInnings = innings.at(-1);
  return state === 'live' && lastInnings !== undefined && lastInnings.number !== null ? lastInnings : null;
}

/** Returns both teams in batting order. */
export function listTeamScores(match: MatchScore): TeamScore[] {
  const emphasizedIndex = match.winnerIndex ?? findCurrentInnings(match)?.teamIndex ?? null;
  const opponentEmphasis = emphasizedIndex === null ? 'normal' : 'low';
  const teamIndexes = match.innings[0]?.teamIndex === 1 ? [1, 0] : [0, 1];
  return teamIndexes.map((teamIndex) => ({
    teamIndex,
    innings: match.innings.filter((innings) => innings.teamIndex === teamIndex),
    emphasis: teamIndex === emphasizedIndex ? 'high' : opponentEmphasis,
  }));
}

/** Reads the chase from the status, because under rain rules the target does not follow from the earlier scores. */
export function findChase(match: MatchScore): Chase | null {
  const innings = findCurrentInnings(match);
  const phrases = parseStatusText(match.statusText ?? '');
  const phrase = phrases.find(({ kind }) => kind === 'needRuns' || kind === 'needRunsInBalls');
  if (innings === null || phrase?.count === undefined) return null;
  // At the innings break the status can state the chase before its innings is listed.
  if (match.innings.length % 2 === 1) return null;
  return {
    runCount: innings.runCount,
    target: innings.runCount + phrase.count,
    runRate: formatRunRate(innings.runCount, innings.ballCount),
    requiredRunRate: formatRunRate(phrase.count, phrase.ballCount ?? 0),
  };
}
