import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/shared/theme/metrics';

/** Returns a description of each visible control that has no label or is smaller than the minimum touch target. */
export function listInaccessibleControls(page: Page): Promise<string[]> {
  return page
    .locator(':is(input, textarea, [role=button], [role=tab], [role=radio], [role=switch]):visible')
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            ({ ariaLabel, offsetWidth, offsetHeight }) => !ariaLabel || Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(({ ariaLabel, offsetWidth, offsetHeight }) => `${ariaLabel}: ${offsetWidth} × ${offsetHeight}`),
      MIN_TOUCH_SIZE,
    );
}
