import { expect } from '@playwright/test';

import { INBOX_URL } from './support/playwright-config';
import { launchPreview } from './support/preview-app';
import { test } from './support/test';

const TEXT = 'என் ஊர் சுவாமிமலை பட்டியலில் இல்லை. நன்றி 🙏';

test('a message sent offline survives a restart and arrives as one mail after reconnecting', async ({
  page,
  request,
}) => {
  const app = await launchPreview(page);
  const getMails = async () => (await request.get(INBOX_URL)).json();
  await page.evaluate(() => window.standIns.connectivity.setOnline(false));
  // The connectivity stand-in is online again after a reload, so the link stays cut here.
  await page.route('**/feedback', (route) => route.abort());

  await app.openFromMore('feedback');
  await app.pressControl('Problem', 'tab');
  await app.getControl('Your message', 'textbox').fill(TEXT);
  await app.getControl('Reply e-mail (optional)', 'textbox').fill('meena@example.com');
  await app.pressControl('Send');
  await expect(page.getByText('Saved to send later')).toBeVisible();

  await page.reload();
  await app.openFromMore('feedback');
  await page.evaluate(() => window.standIns.connectivity.setOnline(false));
  await expect(app.getControl('Waiting')).toContainText(TEXT);
  expect(await getMails()).toEqual([]);

  await page.unroute('**/feedback');
  await page.evaluate(() => window.standIns.connectivity.setOnline(true));

  await expect(app.getControl('Sent')).toContainText(TEXT);
  await expect.poll(getMails).toMatchObject([
    {
      subject: expect.stringContaining('Udaya problem'),
      replyTo: [{ address: 'meena@example.com' }],
      text: expect.stringContaining(TEXT),
    },
  ]);
});
