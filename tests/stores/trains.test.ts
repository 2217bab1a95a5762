import { loadTrainStores } from '@/stores/trains';
import { createFakeClock } from '@dev/stand-ins/clock';
import { createMemoryStorage } from '@dev/stand-ins/storage';
import { buildRecentPnr } from '@tests/fixtures/trains';

const RECENT_PNR = buildRecentPnr({ arrivalDate: '2027-01-22' });
const EXPIRY_INSTANT = Date.parse('2027-01-24T00:00+05:30');

async function createServicesWithPnr() {
  const services = { storage: createMemoryStorage(), clock: createFakeClock(EXPIRY_INSTANT - 1) };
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
