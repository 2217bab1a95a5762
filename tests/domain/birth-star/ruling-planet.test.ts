import { getRulingPlanet } from '@/domain/birth-star';

test.each([
  [1, 'ketu'],
  [4, 'moon'],
  [9, 'mercury'],
  [10, 'ketu'],
  [17, 'saturn'],
  [27, 'mercury'],
])('nakshatra %i is ruled by %s', (nakshatraIndex, expectedPlanet) => {
  expect(getRulingPlanet(nakshatraIndex)).toBe(expectedPlanet);
});
