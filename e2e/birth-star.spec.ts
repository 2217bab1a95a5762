import { expect } from '@playwright/test';

import { openFinder, pickBirthDate } from './support/birth-star';
import { launchPreview } from './support/preview-app';
import { test } from './support/test';

test('finds a birth star, keeps its profile over a restart, and deletes it with Undo', async ({ page }) => {
  const app = await launchPreview(page);
  const { getControl, openFromMore, pickTime, pressControl } = app;

  await test.step('enter the birth details', async () => {
    await openFinder(app);
    await pickBirthDate(app, '1990-08-15');
    await pressControl('Place of birth');
    await page.getByRole('searchbox').fill('madurai');
    await page
      .getByRole('button', { name: /^Madurai,/ })
      .first()
      .click();
    await pressControl('Time of birth');
    await pickTime('05:30');
    await pressControl('Find birth star');
    await expect(getControl('Rohini', 'heading')).toBeVisible();
    await expect(page.getByText('Vrishabha 15° 58′')).toBeVisible();
  });

  await test.step('save the profile with the Enter key', async () => {
    await pressControl('Save to profiles');
    await getControl('Name', 'textbox').fill('Meera');
    await getControl('Name', 'textbox').press('Enter');
    await expect(getControl('Meera')).toContainText('Rohini · Pada 2 · Vrishabha');
  });

  await test.step('restart, delete and undo', async () => {
    await page.reload();
    await openFromMore('profiles');
    await pressControl('Meera');
    await pressControl('Delete');
    await expect(getControl("Keep your family's stars here", 'heading')).toBeVisible();
    await pressControl('Undo');
    await expect(getControl('Meera')).toContainText('Madurai');
  });
});
