import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack keep their fields in the page, but hidden. */
export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) }).click();
}

export async function closeSheet(page: Page) {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Scrolls the content at the centre of a phone viewport by `deltaY` pixels. */
export async function scrollBy(page: Page, deltaY: number) {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, deltaY);
}

/** A virtualized list positions its rows absolutely, so their DOM order is not their visual order. */
export async function getTopOffset(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().top);
}
