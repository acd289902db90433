import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT } from './fixtures';

const ANIMATION_DURATION_MS = 600;
const STABLE_FRAME_COUNT = 12;

const PHONE_VARIANTS = [
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
] as const;
const OTHER_VARIANTS = [
  { suffix: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { suffix: 'desktop', colorScheme: 'light', viewport: { width: 1280, height: 800 } },
] as const;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** After a resize, an open sheet animates its height and then its position. */
async function waitForStableSheet(page: Page) {
  const buttons = page.getByRole('dialog').getByRole('button');
  if ((await buttons.count()) === 0) return;
  const getPositions = () =>
    buttons.evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().y));
  await expect(async () => {
    const previousPositions = await getPositions();
    // Counts frames rather than time, because a map resize can stall rendering.
    await page.evaluate(async (frameCount) => {
      for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
    }, STABLE_FRAME_COUNT);
    expect(await getPositions()).toEqual(previousPositions);
  }).toPass({ timeout: 20_000 });
}

async function waitForMapRedraw(page: Page) {
  const busyMaps = page.locator('[aria-busy="true"]:has(canvas)').filter({ visible: true });
  await expect(busyMaps).toHaveCount(0, { timeout: 30_000 });
}

/** Writes `screenshots/<name>.<variant>.png`, and checks both colour schemes with axe. */
export async function captureScreen(page: Page, name: string) {
  const variants = [...PHONE_VARIANTS, ...(process.env.SCREENSHOT_ALL_SIZES ? OTHER_VARIANTS : [])];
  for (const { suffix, colorScheme, viewport } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await waitForStableSheet(page);
    await waitForMapRedraw(page);
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
    if (viewport === PHONE_VIEWPORT) {
      expect.soft(await findSeriousViolations(page), `axe: ${name}.${suffix}`).toEqual([]);
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(PHONE_VIEWPORT);
}

/** Waits until `expectedText` is visible, then captures the screen. */
export async function captureScreenWithText(
  page: Page,
  name: string,
  expectedText: string | RegExp,
) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
