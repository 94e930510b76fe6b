import type { Locator } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

const SWIPE_DISTANCE = 200;
const SWIPE_STEP_COUNT = 10;
const FRAME_MS = 16;
const LONG_PRESS_MS = 900;
const SWIPE_VECTORS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] };

/** Puts a finger on the centre of `target`. Playwright's own touchscreen can only tap. */
async function startTouch(target: Locator) {
  // The trial waits until the target is visible, at rest and not covered.
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await target.page().context().newCDPSession(target.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  return {
    moveBy: (offsetX: number, offsetY: number) =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: start.x + offsetX, y: start.y + offsetY }],
      }),
    async end() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },
  };
}

export async function swipe(
  target: Locator,
  direction: keyof typeof SWIPE_VECTORS,
  distance = SWIPE_DISTANCE,
): Promise<void> {
  const [unitX, unitY] = SWIPE_VECTORS[direction];
  const touch = await startTouch(target);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const offset = (distance * step) / SWIPE_STEP_COUNT;
    await touch.moveBy(unitX * offset, unitY * offset);
    await sleep(FRAME_MS);
  }
  await touch.end();
}

export async function longPress(target: Locator): Promise<void> {
  const touch = await startTouch(target);
  await sleep(LONG_PRESS_MS);
  await touch.end();
}
