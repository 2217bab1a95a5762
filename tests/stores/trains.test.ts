import { loadTrainStores } from '@/stores/trains';
import { createFakeClock } from '@dev/stand-ins/clock';
import { createMemoryStorage } from '@dev/stand-ins/storage';
import { buildFavourite, buildRecentPnr } from '@tests/fixtures/trains';

const RECENT_PNR = buildRecentPnr({ arrivalDate: '2027-01-22' });
const EXPIRY_INSTANT = Date.parse('2027-01-24T00:00+05:30');

function createServices() {
  return { storage: createMemoryStorage(), clock: createFakeClock(EXPIRY_INSTANT - 1) };
}

async function createServicesWithPnr() {
  const services = createServices();
  const { recentPnrs } = await loadTrainStores(services);
  await recentPnrs.getState().updateValue(() => [RECENT_PNR]);
  return services;
}

test('loads a PNR until it expires', async () => {
  const { recentPnrs } = await loadTrainStores(await createServicesWithPnr());

  expect(recentPnrs.getState().value).toEqual([RECENT_PNR]);
});

test('deletes an expired PNR from storage', async () => {
  const services = await createServicesWithPnr();
  services.clock.setNow(EXPIRY_INSTANT);

  await loadTrainStores(services);

  expect([...services.storage.entries.values()].join()).not.toContain(RECENT_PNR.pnr);
});

test('loads when the deletion of an expired PNR fails', async () => {
  const services = await createServicesWithPnr();
  services.clock.setNow(EXPIRY_INSTANT);
  services.storage.setFailure('write');

  await expect(loadTrainStores(services)).resolves.toHaveProperty('recentPnrs');
});

describe.each([
  ['favouriteTrains', { ...buildFavourite('12637'), addedAt: '2027-01-20T00:00:00.000Z' }, buildFavourite('12007')],
  ['recentPnrs', buildRecentPnr({ pnr: '2222222222', fetchedAt: '2027-01-20T00:00:00.000Z' }), RECENT_PNR],
])('%s', (storeName, newerRecord, olderRecord) => {
  async function createServicesWithRecords() {
    const services = createServices();
    const { updateValue } = (await loadTrainStores(services))[storeName].getState();
    await updateValue(() => [olderRecord]);
    await updateValue((records) => [newerRecord, ...records]);
    return services;
  }

  async function loadRecords(services) {
    return (await loadTrainStores(services))[storeName].getState().value;
  }

  test('loads the newest record first', async () => {
    expect(await loadRecords(await createServicesWithRecords())).toEqual([newerRecord, olderRecord]);
  });

  test('loads the other records when one has an invalid date', async () => {
    const services = await createServicesWithRecords();
    for (const [key, text] of [...services.storage.entries]) {
      await services.storage.setMany({ [key]: text.replace('2027-01-20', 'invalid') });
    }

    expect(await loadRecords(services)).toEqual([olderRecord]);
  });
});
