// The full row of `/currentMatches` and `/match_info`.
import { z } from 'zod';

import { type Match, type Team, tossSchema } from '@/cricket/schemas';
import { createOptionalSchema, createRowListSchema, optionalTextSchema, textSchema } from '@/feeds/upstream';

import { buildTeam, findTeamIndex, isSameName, startSchema } from './fields';
import { buildInnings, scoreSchema } from './innings';
import { parseStatus } from './match-status';

/** Matches every comma but the one inside the team name `Hong Kong, China`. */
const NAME_SEPARATOR = /(?<!Hong Kong), |, (?!China)/;

/** `name` is `<team> vs <team>, <label>, <series>`, and the series can contain commas. */
const nameSchema = z
  .string()
  .catch('')
  .transform((name) => {
    const [title = '', label = null, ...seriesParts] = name.split(NAME_SEPARATOR);
    return { teamNames: title.split(' vs '), label, series: seriesParts.join(', ') || null };
  });

const rowSchema = z.object({
  id: textSchema,
  name: nameSchema,
  matchType: optionalTextSchema,
  status: z.string().trim().catch(''),
  venue: createOptionalSchema(textSchema.refine((venue) => !isSameName(venue, 'TBC, TBC'))),
  dateTimeGMT: startSchema,
  teams: z.array(textSchema).catch([]),
  teamInfo: createRowListSchema(z.object({ name: textSchema, shortname: optionalTextSchema })).catch([]),
  score: createRowListSchema(scoreSchema).catch([]),
  matchStarted: z.boolean().catch(false),
  matchEnded: z.boolean().catch(false),
  tossWinner: optionalTextSchema,
  tossChoice: createOptionalSchema(tossSchema.shape.choice),
  matchWinner: optionalTextSchema,
});

type Row = z.infer<typeof rowSchema>;

/** `teams` can have a single entry, and `teamInfo` can be incomplete or in the opposite order. */
function buildTeams({ teams, name, teamInfo }: Row): Team[] {
  const teamNames = teams.length === 2 ? teams : name.teamNames;
  return teamNames.map((teamName) =>
    buildTeam(teamName, teamInfo.find((info) => isSameName(info.name, teamName))?.shortname),
  );
}

function buildToss({ tossWinner, tossChoice }: Row, teams: Team[]): Match['toss'] {
  const teamIndex = findTeamIndex(teams, tossWinner);
  return teamIndex === null || tossChoice === null ? null : { teamIndex, choice: tossChoice };
}

function buildMatch(row: Row): Match {
  const teams = buildTeams(row);
  const facts = { ...row.dateTimeGMT, label: row.name.label, teams, innings: buildInnings(row.score, teams) };
  const status = parseStatus(facts, row);
  return {
    id: row.id,
    ...facts,
    ...status,
    series: row.name.series,
    venue: row.venue,
    winnerIndex: status.winnerIndex ?? findTeamIndex(teams, row.matchWinner),
    toss: buildToss(row, teams),
  };
}

export const matchRowSchema = rowSchema.transform(buildMatch).refine(({ teams }) => teams.length === 2);
