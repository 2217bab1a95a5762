import type { PreviewApp } from './preview-app';

/** The stand-in feeds date their bookings and matches from the real clock, so the app's clock must agree with it. */
export function getRealNow(): string {
  return new Date().toISOString();
}

export function setOffline({ page }: PreviewApp): Promise<void> {
  return page.evaluate(() => window.standIns.connectivity.setOnline(false));
}

export async function restartOffline(app: PreviewApp): Promise<void> {
  await app.page.reload();
  await app.page.getByTestId('tab-bar').waitFor();
  await setOffline(app);
}
