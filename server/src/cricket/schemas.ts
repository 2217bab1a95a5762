// The cricket entities as the app receives them. Names and `statusText` are the provider's, in English.
import { z } from 'zod';

const teamIndexSchema = z.int().min(0).max(1).describe('An index into `teams`');

const teamSchema = z
  .object({ name: z.string().nullable().describe('`null` while undecided'), shortName: z.string().nullable() })
  .meta({ id: 'Team' });

const inningsSchema = z
  .object({
    teamIndex: teamIndexSchema.nullable(),
    number: z.int().nullable().describe("1 for the team's first innings, 2 for its second; `null` when unknown"),
    runCount: z.int(),
    wicketCount: z.int(),
    ballCount: z.int(),
  })
  .meta({ id: 'Innings' });

export const tossSchema = z.object({ teamIndex: teamIndexSchema, choice: z.enum(['bat', 'bowl']) });

export const matchSchema = z
  .object({
    id: z.string(),
    state: z
      .enum(['live', 'finished', 'stale', 'upcoming'])
      .describe('`stale`: the match must be over, but the provider reported no result'),
    label: z.string().nullable().describe('Such as `2nd ODI` or `Final`'),
    series: z.string().nullable(),
    venue: z.string().nullable(),
    isMultiDay: z.boolean(),
    startDate: z.iso.date().nullable().describe('In UTC'),
    startsAt: z.iso.datetime().nullable().describe('`null` when the time of day is unknown'),
    teams: z.array(teamSchema).length(2),
    innings: z.array(inningsSchema).describe('In batting order, unless their `number` is `null`'),
    statusText: z.string().nullable(),
    winnerIndex: teamIndexSchema.nullable(),
    toss: tossSchema.nullable().describe('Always `null` in the list'),
  })
  .meta({ id: 'Match' });

export type Team = z.infer<typeof teamSchema>;
export type Innings = z.infer<typeof inningsSchema>;
export type Match = z.infer<typeof matchSchema>;
