// Sample matches in the provider's two row formats, with its commonest quirks.
import { BALLS_PER_OVER } from '@/cricket/provider/fields';

import type { SampleMatch } from './sample-matches';
import type { Score } from './simulation';

function toOvers({ ballCount }: Score): number {
  return Number(`${Math.floor(ballCount / BALLS_PER_OVER)}.${ballCount % BALLS_PER_OVER}`);
}

function formatWithoutZone(instantMs: number): string {
  return new Date(instantMs).toISOString().slice(0, 19);
}

export function buildMatchRow({ id, series, label, startMs, state, status, scores }: SampleMatch): object {
  const teamNames = series.teams.map((team) => team.name);
  const inningsLabels = [series.teams[0].name.toLowerCase(), teamNames.join(',')];
  return {
    id,
    name: `${teamNames.join(' vs ')}, ${label}, ${series.name}`,
    matchType: series.matchType,
    status,
    venue: series.venue,
    dateTimeGMT: formatWithoutZone(startMs),
    teams: teamNames,
    teamInfo: series.teams.toReversed(),
    score: scores.map((score, index) => ({
      r: score.runCount,
      w: score.wicketCount,
      o: toOvers(score),
      inning: `${inningsLabels[index % 2]} Inning ${Math.floor(index / 2) + 1}`,
    })),
    matchStarted: state !== 'fixture',
    matchEnded: state === 'result',
  };
}

export function buildMatchInfo(match: SampleMatch): object {
  if (match.state === 'fixture') return buildMatchRow(match);
  return { ...buildMatchRow(match), tossWinner: match.series.teams[0].name.toLowerCase(), tossChoice: 'bat' };
}

export function buildShortRow({ id, series, startMs, state, status, scores }: SampleMatch): object {
  const [t1, t2] = series.teams.map(({ name, shortname }) => `${name} [${shortname}]`);
  const [t1s = '', t2s = ''] = scores.map((score) => `${score.runCount}/${score.wicketCount} (${toOvers(score)})`);
  const dateTimeGMT = formatWithoutZone(startMs);
  return { id, dateTimeGMT, matchType: series.matchType, status, ms: state, t1, t2, t1s, t2s, series: series.name };
}
