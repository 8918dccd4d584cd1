import type { Locator } from '@playwright/test';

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
