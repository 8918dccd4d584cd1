import type { Locator } from '@playwright/test';
import { expect } from './fixtures';

const DRAG_STEP_COUNT = 12;
const SWIPE_DISTANCE = 160;
const LONG_PRESS_DURATION_MS = 500;

/** Drags from the centre of `target` by the given offset. */
export async function dragElement(target: Locator, offset: { x?: number; y?: number }) {
  await target.hover();
  const box = (await target.boundingBox())!;
  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(
    box.x + box.width / 2 + (offset.x ?? 0),
    box.y + box.height / 2 + (offset.y ?? 0),
    { steps: DRAG_STEP_COUNT },
  );
  await mouse.up();
}

/** Drags within one task, so that the page renders nothing between the press and the release. */
export function flickElement(target: Locator, offset: { y: number }) {
  return target.evaluate((element, distance) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const steps = [
      ['down', 0],
      ['move', 0.1],
      ['move', 0.2],
      ['move', 1],
      ['up', 1],
    ] as const;
    for (const [action, fraction] of steps) {
      const point = { clientX: x + width / 2, clientY: y + height / 2 + distance * fraction };
      const init = { ...point, bubbles: true, buttons: action === 'up' ? 0 : 1 };
      const pointer = { pointerId: 1, pointerType: 'mouse' };
      element.dispatchEvent(new PointerEvent(`pointer${action}`, { ...init, ...pointer }));
      element.dispatchEvent(new MouseEvent(`mouse${action}`, init));
    }
  }, offset.y);
}

/** Playwright's touchscreen only taps, so the gesture goes through the DevTools protocol. */
export async function dragElementByTouch(target: Locator, offset: { x?: number; y?: number }) {
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= DRAG_STEP_COUNT; stepIndex += 1) {
    const fraction = stepIndex / DRAG_STEP_COUNT;
    const touchPoint = {
      x: box.x + box.width / 2 + (offset.x ?? 0) * fraction,
      y: box.y + box.height / 2 + (offset.y ?? 0) * fraction,
    };
    const type = stepIndex === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [touchPoint] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeRow(row: Locator, direction: 'left' | 'right') {
  await dragElement(row, { x: direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE });
}

export async function longPressElement(target: Locator) {
  const page = target.page();
  await target.hover();
  await page.mouse.down();
  // This timer fires after the app's own long-press timer, however busy the page is.
  await page.evaluate(
    (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    LONG_PRESS_DURATION_MS,
  );
  await page.mouse.up();
}

/** A virtualized list renders only the rows near the viewport, so `target` may not exist yet. */
export async function scrollListTo(target: Locator, pane: 'left' | 'right' = 'left') {
  const page = target.page();
  const { mouse } = page;
  await mouse.move(pane === 'left' ? 8 : page.viewportSize()!.width - 8, 400);
  await expect(async () => {
    await mouse.wheel(0, 300);
    await expect(target).toBeAttached({ timeout: 200 });
    // The list can recycle the element for another row meanwhile, so the result is checked.
    await target.evaluateAll(([element]) => element?.scrollIntoView({ block: 'center' }));
    await expect(target).toBeInViewport({ timeout: 2000 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}
