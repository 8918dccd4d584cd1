import type { Locator } from '@playwright/test';
import { expect } from './fixtures';

const SWIPE_DISTANCE = 160;
const LONG_PRESS_DURATION_MS = 800;

/** Drags from the centre of `target` by the given offset. */
export async function dragElement(target: Locator, offset: { x?: number; y?: number }) {
  await target.hover();
  const box = (await target.boundingBox())!;
  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(
    box.x + box.width / 2 + (offset.x ?? 0),
    box.y + box.height / 2 + (offset.y ?? 0),
    { steps: 12 },
  );
  await mouse.up();
}

export async function swipeRow(row: Locator, direction: 'left' | 'right') {
  await dragElement(row, { x: direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE });
}

export async function longPressElement(target: Locator) {
  await target.click({ delay: LONG_PRESS_DURATION_MS });
}

/** A virtualized list renders only the rows near the viewport, so `target` may not exist yet. */
export async function scrollListTo(target: Locator) {
  const { mouse } = target.page();
  await mouse.move(8, 400);
  await expect(async () => {
    await mouse.wheel(0, 300);
    await expect(target).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
