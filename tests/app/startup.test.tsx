import { findControl, renderApp } from '@tests/support';

const mockLoadedModules = [];

function mockRecordLoad(modulePath) {
  mockLoadedModules.push(modulePath);
  return jest.requireActual(`../../src/${modulePath}`);
}

jest.mock('@/domain/places/data/cities.json', () => mockRecordLoad('domain/places/data/cities.json'));
jest.mock('@/domain/holidays/data/tables/IN.json', () => mockRecordLoad('domain/holidays/data/tables/IN.json'));
jest.mock('@/domain/holidays/data/tables/US.json', () => mockRecordLoad('domain/holidays/data/tables/US.json'));
jest.mock('@/shared/i18n/locales/en', () => mockRecordLoad('shared/i18n/locales/en'));
jest.mock('@/shared/i18n/locales/ta', () => mockRecordLoad('shared/i18n/locales/ta'));

test("start-up loads only the user's language and holiday table, and no cities", async () => {
  await renderApp();
  await findControl(/^Tuesday, 26 January 2027.*Republic Day/);
  expect(mockLoadedModules).toEqual(['shared/i18n/locales/en', 'domain/holidays/data/tables/IN.json']);
});
