/** The common forms of the provider's English status text, so that the app can translate them. */
const PHRASE_PATTERNS = [
  ['wonByRuns', /^(?<team>.+) won by (?<count>\d+) runs?$/i],
  ['wonByWickets', /^(?<team>.+) won by (?<count>\d+) (?:wkt|wicket)s?$/i],
  ['wonByInnings', /^(?<team>.+) won by an innings and (?<count>\d+) runs?$/i],
  ['needRuns', /^(?<team>.+) needs? (?<count>\d+) runs?$/i],
  ['needRunsInBalls', /^(?<team>.+) needs? (?<count>\d+) runs? in (?<ballCount>\d+) balls?$/i],
  ['leadByRuns', /^(?<team>.+) leads? by (?<count>\d+) runs?$/i],
  ['trailByRuns', /^(?<team>.+) trails? by (?<count>\d+) runs?$/i],
  ['bat', /^(?<team>.+) opt to bat$/i],
  ['bowl', /^(?<team>.+) opt to bowl$/i],
  ['day', /^Day (?<count>\d)$/i],
  ['session', /^(?<count>\d)(?:st|nd|rd) Session$/i],
  ['stumps', /^Stumps$/i],
  ['lunch', /^Lunch(?: Break)?$/i],
  ['tea', /^Tea(?: Break)?$/i],
  ['inningsBreak', /^Innings Break$/i],
  ['drawn', /^Match drawn$/i],
  ['tied', /^Match tied$/i],
  ['noResult', /^No result$/i],
  ['noResultDueToRain', /^No result due to rain$/i],
] as const;

const PHRASE_SEPARATOR = /: | - |[()]/;

export type StatusPhrase = {
  /** `null` when `text` has no known form. */
  kind: (typeof PHRASE_PATTERNS)[number][0] | null;
  text: string;
  team?: string;
  /** Runs, wickets, or the number of the day or session, according to `kind`. */
  count?: number;
  ballCount?: number;
};

function toOptionalNumber(digits: string | undefined): number | undefined {
  return digits === undefined ? undefined : Number(digits);
}

function parsePhrase(text: string): StatusPhrase {
  for (const [kind, pattern] of PHRASE_PATTERNS) {
    const result = pattern.exec(text);
    if (result === null) continue;
    const { team, count, ballCount } = result.groups ?? {};
    return { kind, text, team, count: toOptionalNumber(count), ballCount: toOptionalNumber(ballCount) };
  }
  return { kind: null, text };
}

/** Splits a status such as "Day 2: Stumps - India trail by 40 runs" into its phrases. */
export function parseStatusText(statusText: string): StatusPhrase[] {
  return statusText
    .split(PHRASE_SEPARATOR)
    .map((text) => text.trim())
    .filter((text) => text !== '')
    .map(parsePhrase);
}
