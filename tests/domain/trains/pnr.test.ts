import { findPnrProblem, formatPnr, normalizePnr } from '@/domain/trains';

test.each([
  ['spaces', ' 123 456\u00a07890\n'],
  ['hyphens and dashes', '123-456–7890'],
  ['Devanagari digits', '१२३४५६७८९०'],
  ['Tamil digits', '௧௨௩௪௫௬௭௮௯௦'],
  ['direction marks', '\u202a1234567890\u202c'],
])('normalizes a PNR with %s', (_description, text) => {
  expect(normalizePnr(text)).toBe('1234567890');
});

test.each([
  ['0123456789', null],
  ['', 'wrongLength'],
  ['123456789', 'wrongLength'],
  ['12345678901', 'wrongLength'],
  ['12345O7890', 'notDigits'],
])('finds that "%s" has the problem %s', (pnr, expectedProblem) => {
  expect(findPnrProblem(pnr)).toBe(expectedProblem);
});

test('groups the digits for display', () => {
  expect(formatPnr('1234567890')).toBe('123 456 7890');
});
