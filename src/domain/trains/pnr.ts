import { normalizeDigits } from '@/domain/text';

const PNR_LENGTH = 10;

/** White space, hyphens, dashes, and the invisible direction marks that messaging apps put around a number. */
const SEPARATOR = /[\s\u2010-\u2015\u200b-\u200f\u202a-\u202e-]/g;

type PnrProblem = 'notDigits' | 'wrongLength';

/** Removes separators from `text` and converts its digits. Other characters stay, for `findPnrProblem` to report. */
export function normalizePnr(text: string): string {
  return normalizeDigits(text).replace(SEPARATOR, '');
}

/** Returns `null` when the normalized `pnr` is exactly PNR_LENGTH digits. */
export function findPnrProblem(pnr: string): PnrProblem | null {
  if (/\D/.test(pnr)) return 'notDigits';
  return pnr.length === PNR_LENGTH ? null : 'wrongLength';
}

/** Groups a valid `pnr` as `123 456 7890`. */
export function formatPnr(pnr: string): string {
  return `${pnr.slice(0, 3)} ${pnr.slice(3, 6)} ${pnr.slice(6)}`;
}
