import { expect } from '@playwright/test';

import { type Language, LANGUAGES } from '@/domain/language';
import type { Scenario } from '@dev/scenario';
import { launchPreview, type PreviewApp } from '@e2e/support/preview-app';
import { test } from '@e2e/support/test';

import { listInaccessibleControls } from './control-audit';

type Variant = { language: Language; colorScheme: 'light' | 'dark'; width: 320 | 390; fontScale?: 2 };

type CaptureOptions = Scenario & {
  /** Adds every language, and Malayalam at 200% font scale. */
  isMainScreen?: boolean;
  /** A viewport height that shows all of a long screen. */
  height?: number;
};

const STATE_VARIANTS: Variant[] = [
  { language: 'en', colorScheme: 'light', width: 390 },
  { language: 'en', colorScheme: 'dark', width: 320 },
  { language: 'ta', colorScheme: 'dark', width: 390 },
  { language: 'ml', colorScheme: 'light', width: 320 },
];

const MAIN_SCREEN_VARIANTS: Variant[] = [
  ...STATE_VARIANTS,
  ...LANGUAGES.filter((language) => !STATE_VARIANTS.some((variant) => variant.language === language)).map(
    (language): Variant => ({ language, colorScheme: 'light', width: 390 }),
  ),
  { language: 'ml', colorScheme: 'light', width: 390, fontScale: 2 },
];

const ANIMATION_SETTLE_MS = 400;

/** Saves `screenshots/<name>/<variant>.png` for each variant, after `prepareScreen` has brought the app to the state. */
export function captureScreen(
  name: string,
  options: CaptureOptions,
  prepareScreen?: (app: PreviewApp) => Promise<unknown>,
): void {
  const { isMainScreen, height, ...scenario } = options;

  for (const { language, colorScheme, width, fontScale } of isMainScreen ? MAIN_SCREEN_VARIANTS : STATE_VARIANTS) {
    const fileStem = `${name}/${language}-${colorScheme}-${width}${fontScale ? '-large-text' : ''}`;

    test(fileStem, async ({ page }) => {
      await page.setViewportSize({ width, height: (height ?? (width === 320 ? 680 : 844)) * (fontScale ? 1.5 : 1) });
      await page.emulateMedia({ colorScheme });
      const app = await launchPreview(
        page,
        { ...scenario, device: { ...scenario.device, languageCodes: [language] } },
        fontScale,
      );
      await prepareScreen?.(app);
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({ path: `screenshots/${fileStem}.png` });
      expect(await listInaccessibleControls(page)).toEqual([]);
    });
  }
}
