import { DAY_MS, HOUR_MS } from '@/feeds/durations';

export type SampleSeries = {
  name: string;
  /** In batting order. */
  teams: [SampleTeam, SampleTeam];
  venue: string;
  matchType: 'odi' | 't20' | 'test';
  formatName: string;
  inningsCount: 2 | 4;
  maxOverCount: number;
  wicketProbability: number;
  /** The equally likely runs of a ball that takes no wicket. */
  runOutcomes: number[];
  /** Each match starts when the previous one ends, so one is always live. */
  matchDurationMs: number;
};

type SampleTeam = { name: string; shortname: string };

export const SAMPLE_SERIES: SampleSeries[] = [
  {
    name: 'India tour of Australia',
    teams: [
      { name: 'Australia', shortname: 'AUS' },
      { name: 'India', shortname: 'IND' },
    ],
    venue: 'Sydney Cricket Ground, Sydney',
    matchType: 'odi',
    formatName: 'ODI',
    inningsCount: 2,
    maxOverCount: 50,
    wicketProbability: 0.025,
    runOutcomes: [0, 0, 0, 0, 0, 1, 1, 1, 1, 2, 4],
    matchDurationMs: 3 * HOUR_MS,
  },
  {
    name: 'Indian Premier League',
    teams: [
      { name: 'Chennai Super Kings', shortname: 'CSK' },
      { name: 'Mumbai Indians', shortname: 'MI' },
    ],
    venue: 'MA Chidambaram Stadium, Chennai',
    matchType: 't20',
    formatName: 'Match',
    inningsCount: 2,
    maxOverCount: 20,
    wicketProbability: 0.05,
    runOutcomes: [0, 0, 0, 0, 1, 1, 1, 1, 2, 4, 6],
    matchDurationMs: HOUR_MS,
  },
  {
    name: 'New Zealand tour of Sri Lanka',
    teams: [
      { name: 'Sri Lanka', shortname: 'SL' },
      { name: 'New Zealand', shortname: 'NZ' },
    ],
    venue: 'Galle International Stadium, Galle',
    matchType: 'test',
    formatName: 'Test',
    inningsCount: 4,
    maxOverCount: 250,
    wicketProbability: 0.02,
    runOutcomes: [0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 4],
    matchDurationMs: 4 * DAY_MS,
  },
];
