import type { Locator } from '@playwright/test';

/** Drags horizontally by `distance` pixels from the centre of `target`. A negative distance is to the left. */
export async function dragHorizontally(target: Locator, distance: number): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (box === null) throw new Error('target must be visible');
  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 12 });
  await mouse.up();
}
