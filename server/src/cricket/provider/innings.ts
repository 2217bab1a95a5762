import { z } from 'zod';

import type { Innings, Team } from '@/cricket/schemas';

import { findTeamIndex, toBallCount } from './fields';

const LABEL_PATTERN = /^(.*?)\s*Innings? (\d+)$/i;

export const scoreSchema = z.object({
  r: z.int().min(0),
  w: z.int().min(0),
  o: z.number().min(0),
  inning: z.string().trim().catch(''),
});

/**
 * The label of a score is `<team> Inning <n>`, but `<team>` can also be blank or list both teams, whichever bats.
 * Such an innings belongs to the one team that no other label names. Without such a team, `teamIndex` is `null`.
 */
export function buildInnings(scores: z.infer<typeof scoreSchema>[], teams: Team[]): Innings[] {
  const labelledInnings = scores.map(({ r, w, o, inning }): Innings => {
    const [, teamName = null, number = '1'] = LABEL_PATTERN.exec(inning) ?? [];
    const teamIndex = findTeamIndex(teams, teamName);
    return { teamIndex, number: Number(number), runCount: r, wicketCount: w, ballCount: toBallCount(o) };
  });

  const unnamedIndexes = [0, 1].filter((index) => labelledInnings.every(({ teamIndex }) => teamIndex !== index));
  const remainingIndex = unnamedIndexes.length === 1 ? unnamedIndexes[0] : undefined;
  return labelledInnings.map((innings) => ({ ...innings, teamIndex: innings.teamIndex ?? remainingIndex ?? null }));
}
