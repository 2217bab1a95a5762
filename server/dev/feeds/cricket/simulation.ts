// Simulates a match ball by ball. The same `seed` always gives the same match.
import { createHash } from 'node:crypto';

import { BALLS_PER_OVER } from '@/cricket/provider/fields';

import type { SampleSeries } from './sample-series';

const WICKETS_PER_INNINGS = 10;

export type Score = { runCount: number; wicketCount: number; ballCount: number };

/** Returns the runs by which the team that batted first leads. The teams alternate. */
function getLead(scores: Score[]): number {
  return scores.reduce((lead, { runCount }, index) => (index % 2 === 0 ? lead + runCount : lead - runCount), 0);
}

export function countBalls(scores: Score[]): number {
  return scores.reduce((sum, { ballCount }) => sum + ballCount, 0);
}

function simulateInnings(series: SampleSeries, seed: string, maxBallCount: number, target: number): Score {
  const score = { runCount: 0, wicketCount: 0, ballCount: 0 };
  for (const randomByte of createHash('shake256', { outputLength: maxBallCount }).update(seed).digest()) {
    score.ballCount += 1;
    if (randomByte / 256 < series.wicketProbability) score.wicketCount += 1;
    else score.runCount += series.runOutcomes[randomByte % series.runOutcomes.length] ?? 0;
    if (score.wicketCount === WICKETS_PER_INNINGS || score.runCount >= target) break;
  }
  return score;
}

/** Returns the score of each innings after `maxBallCount` balls, or at the result if that comes first. */
export function simulateMatch(series: SampleSeries, seed: string, maxBallCount = Infinity): Score[] {
  const scores: Score[] = [];
  while (scores.length < series.inningsCount) {
    const ballCount = Math.min(series.maxOverCount * BALLS_PER_OVER, maxBallCount - countBalls(scores));
    const target = scores.length === series.inningsCount - 1 ? getLead(scores) + 1 : Infinity;
    if (ballCount <= 0 || target <= 0) break;
    scores.push(simulateInnings(series, `${seed}/${scores.length}`, ballCount, target));
  }
  return scores;
}

export function describeResult({ teams, inningsCount }: SampleSeries, scores: Score[]): string {
  const lead = getLead(scores);
  const chase = scores[inningsCount - 1];
  if (lead === 0) return 'Match tied';
  if (lead > 0) return `${teams[0].name} won by ${lead} runs`;
  if (chase === undefined) return `${teams[1].name} won by an innings and ${-lead} runs`;
  return `${teams[1].name} won by ${WICKETS_PER_INNINGS - chase.wicketCount} wkts`;
}

export function describePlay({ teams, inningsCount, matchType, maxOverCount }: SampleSeries, scores: Score[]): string {
  if (scores.length <= 1) return `${teams[0].name} opt to bat`;

  const lead = getLead(scores);
  const chase = scores[inningsCount - 1];
  if (chase !== undefined) {
    const text = `${teams[1].name} need ${lead + 1} runs`;
    return matchType === 'test' ? text : `${text} in ${maxOverCount * BALLS_PER_OVER - chase.ballCount} balls`;
  }

  const [battingTeam, margin] = scores.length % 2 === 1 ? [teams[0], lead] : [teams[1], -lead];
  return `${battingTeam.name} ${margin < 0 ? 'trail' : 'lead'} by ${Math.abs(margin)} runs`;
}
