import { hash } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@/feeds/durations';

import { SAMPLE_SERIES, type SampleSeries } from './sample-series';
import { countBalls, describePlay, describeResult, type Score, simulateMatch } from './simulation';

const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th'];

/** Match 0 of every series started at 10:00 IST on 1 January 1970. */
const FIRST_START_MS = 270 * MINUTE_MS;

export type SampleMatch = {
  id: string;
  series: SampleSeries;
  label: string;
  startMs: number;
  state: 'fixture' | 'live' | 'result';
  status: string;
  scores: Score[];
};

function buildGuid(seed: string): string {
  return hash('md5', seed).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function buildSampleMatch(series: SampleSeries, matchIndex: number, now: number): SampleMatch {
  const id = buildGuid(`${series.name}/${matchIndex}`);
  const startMs = FIRST_START_MS + matchIndex * series.matchDurationMs;
  const fixture = { id, series, startMs, label: `${ORDINALS[matchIndex % ORDINALS.length]} ${series.formatName}` };
  const elapsedMs = now - startMs;
  if (elapsedMs < 0) return { ...fixture, state: 'fixture', status: 'Match not started', scores: [] };

  const finalScores = simulateMatch(series, id);
  if (elapsedMs >= series.matchDurationMs) {
    return { ...fixture, state: 'result', status: describeResult(series, finalScores), scores: finalScores };
  }

  const scores = simulateMatch(series, id, Math.floor((countBalls(finalScores) * elapsedMs) / series.matchDurationMs));
  const dayPrefix = series.matchType === 'test' ? `Day ${Math.floor(elapsedMs / DAY_MS) + 1}: ` : '';
  return { ...fixture, state: 'live', status: dayPrefix + describePlay(series, scores), scores };
}

/** Returns the previous, the live and the next match of each series at `now`. */
export function listSampleMatches(now: number, seriesList = SAMPLE_SERIES): SampleMatch[] {
  return seriesList.flatMap((series) => {
    const liveIndex = Math.floor((now - FIRST_START_MS) / series.matchDurationMs);
    return [liveIndex - 1, liveIndex, liveIndex + 1].map((matchIndex) => buildSampleMatch(series, matchIndex, now));
  });
}
