import type { Locator, Page } from '@playwright/test';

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

/** A virtualised list positions its rows absolutely, so DOM order says nothing about their order. */
export async function getTopOffset(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().top);
}
