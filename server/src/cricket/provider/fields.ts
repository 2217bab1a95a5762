// Fields that the provider's two row formats share.
import { z } from 'zod';

import type { Match, Team } from '@/cricket/schemas';
import { createOptionalSchema } from '@/feeds/upstream';

export const BALLS_PER_OVER = 6;

/** `dateTimeGMT` is UTC without a zone suffix, and midnight can stand for an unknown time. */
export const startSchema = createOptionalSchema(z.iso.datetime({ local: true })).transform(
  (dateTime): Pick<Match, 'startDate' | 'startsAt'> => {
    if (dateTime === null) return { startDate: null, startsAt: null };
    const startsAt = new Date(dateTime.replace(/Z?$/, 'Z')).toISOString();
    return { startDate: startsAt.slice(0, 10), startsAt: startsAt.includes('T00:00:00') ? null : startsAt };
  },
);

/** `overs` is in overs-and-balls notation: 9.2 is 9 overs and 2 balls. */
export function toBallCount(overs: number): number {
  return Math.trunc(overs) * BALLS_PER_OVER + Math.round((overs % 1) * 10);
}

export function isSameName(first: string | null, second: string): boolean {
  return first?.toLowerCase() === second.toLowerCase();
}

export function buildTeam(name: string, shortName: string | null = null): Team {
  return isSameName(name, 'Tbc') ? { name: null, shortName: null } : { name, shortName };
}

/** Compares whole names, because one name can contain the other, as `India A` does `India`. */
export function findTeamIndex(teams: Team[], name: string | null): number | null {
  const teamIndex = teams.findIndex((team) => name !== null && isSameName(team.name, name));
  return teamIndex === -1 ? null : teamIndex;
}
