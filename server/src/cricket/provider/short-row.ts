// The short row of `/cricScore`. It has no venue and no batting order, and at most one innings for each team.
import { z } from 'zod';

import type { Innings, Match } from '@/cricket/schemas';
import { optionalTextSchema, textSchema } from '@/feeds/upstream';

import { buildTeam, startSchema, toBallCount } from './fields';
import { parseStatus } from './match-status';

/** `Mumbai Indians [MI]` */
const TEAM_PATTERN = /^(.+?)\s*\[(.+)\]$/;
/** `145/2 (17.1)` */
const SCORE_PATTERN = /^(\d+)\/(\d+) \((\d+(?:\.\d)?)\)$/;

const teamSchema = textSchema.transform((text) => {
  const [, name = text, shortName] = TEAM_PATTERN.exec(text) ?? [];
  return buildTeam(name, shortName);
});

function parseScore(text: string | null, teamIndex: number): Innings | null {
  const groups = SCORE_PATTERN.exec(text ?? '');
  if (groups === null) return null;
  const [, runs, wickets, overs] = groups;
  const ballCount = toBallCount(Number(overs));
  return { teamIndex, number: null, runCount: Number(runs), wicketCount: Number(wickets), ballCount };
}

export const shortRowSchema = z
  .object({
    id: textSchema,
    dateTimeGMT: startSchema,
    matchType: optionalTextSchema,
    status: z.string().trim().catch(''),
    ms: z.enum(['fixture', 'live', 'result']),
    t1: teamSchema,
    t2: teamSchema,
    t1s: optionalTextSchema,
    t2s: optionalTextSchema,
    series: optionalTextSchema,
  })
  .transform((row): Match => {
    const innings = [row.t1s, row.t2s].map(parseScore).filter((score) => score !== null);
    const facts = { ...row.dateTimeGMT, label: null, teams: [row.t1, row.t2], innings };
    const status = parseStatus(facts, { ...row, matchStarted: row.ms !== 'fixture', matchEnded: row.ms === 'result' });
    return { id: row.id, ...facts, ...status, series: row.series, venue: null, toss: null };
  });
