import type { TFunction } from 'i18next';

import type { Match, Team } from '@/api/cricket';
import { formatOvers, formatScore, type Innings, parseStatusText, type StatusPhrase } from '@/domain/cricket';

const MAX_INITIAL_COUNT = 3;

export function joinTexts(texts: (string | null | undefined)[]): string {
  return texts.filter(Boolean).join(' · ');
}

export function getTeamName(t: TFunction, match: Match, teamIndex: number): string {
  return match.teams[teamIndex]?.name ?? t('cricket.undecidedTeam');
}

/** The provider's names are English. `undefined` selects the app's language, for the text that replaces a name. */
export function getTeamNameLanguage(match: Match, teamIndex: number | null): 'en' | undefined {
  return teamIndex !== null && match.teams[teamIndex]?.name ? 'en' : undefined;
}

/** Returns the provider's short name, or else the initials, or the first letters of a one-word name. */
export function getTeamCode({ name, shortName }: Team): string {
  if (shortName !== null) return shortName;
  if (name === null) return '?';
  const letters = name.includes(' ') ? name.replace(/(\S)\S*\s*/g, '$1') : name;
  return letters.slice(0, MAX_INITIAL_COUNT).toUpperCase();
}

export function formatMatchTitle(t: TFunction, match: Match): string {
  return t('cricket.versus', { first: getTeamName(t, match, 0), second: getTeamName(t, match, 1) });
}

/** "2nd ODI · Sydney", or the series when the label is unknown. */
export function formatMatchCaption({ label, series, venue }: Match): string {
  return joinTexts([label ?? series, venue?.split(', ').at(-1)]);
}

/** "329 & 120/3" */
export function formatTeamScore(innings: Innings[]): string {
  return innings.map(formatScore).join(' & ');
}

export function formatOversText(t: TFunction, { ballCount }: Innings): string {
  return t('cricket.overs', { overs: formatOvers(ballCount) });
}

function translatePhrase(t: TFunction, { kind, text, team, count, ballCount = 0 }: StatusPhrase): string {
  if (kind === null) return text;
  return t(`cricket.status.${kind}`, { team, count, inBalls: t('cricket.status.inBalls', { count: ballCount }) });
}

/** A phrase of an unknown form stays in the provider's words. */
export function translateStatusText(t: TFunction, statusText: string): string {
  return joinTexts(parseStatusText(statusText).map((phrase) => translatePhrase(t, phrase)));
}
