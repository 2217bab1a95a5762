import { normalizeDigits, normalizeSearchText } from '@/domain/text';

test.each(['०१२३४५६७८९', '০১২৩৪৫৬৭৮৯', '௦௧௨௩௪௫௬௭௮௯', '౦౧౨౩౪౫౬౭౮౯', '೦೧೨೩೪೫೬೭೮೯', '൦൧൨൩൪൫൬൭൮൯', '０１２３４５６７８９'])(
  'normalizeDigits converts %s to Western digits',
  (digits) => {
    expect(normalizeDigits(digits)).toBe('0123456789');
  },
);

test.each([
  ['  São   PAULO ', 'sao paulo'],
  ['சென்னை', 'சென்னை'],
  ['Train १२६३७', 'train 12637'],
])('normalizeSearchText converts "%s" to "%s"', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
