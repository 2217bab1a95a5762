import type { PreviewApp } from './preview-app';

export async function searchTrains({ page, t, openTab }: PreviewApp, text: string): Promise<void> {
  await openTab('trains');
  await page.getByRole('searchbox', { name: t('trains.search.label') }).fill(text);
}

export async function openJourneyForm({ t, openTab, pressControl }: PreviewApp): Promise<void> {
  await openTab('trains');
  await pressControl(t('trains.modes.journey'), 'tab');
}

export async function searchStations(app: PreviewApp, fieldName: 'from' | 'to', text: string): Promise<void> {
  await app.pressControl(app.t(`trains.journey.${fieldName}`));
  await app.page.getByRole('searchbox', { name: app.t('trains.stations.searchLabel') }).fill(text);
}

export async function openFavourite({ t, openTab, pressControl }: PreviewApp, train: string): Promise<void> {
  await openTab('trains');
  await pressControl(t('trains.favourites.label', { train }));
}

export async function openPnrScreen({ t, openTab, pressControl }: PreviewApp): Promise<void> {
  await openTab('trains');
  await pressControl(t('trains.pnr.title'));
}

export async function fillPnr({ page, t }: PreviewApp, text: string): Promise<void> {
  await page.getByRole('textbox', { name: t('trains.pnr.label') }).fill(text);
}

export async function checkPnr(app: PreviewApp, text: string): Promise<void> {
  await openPnrScreen(app);
  await fillPnr(app, text);
  await app.pressControl(app.t('trains.pnr.check'));
}
