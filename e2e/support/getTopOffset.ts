import type { Locator } from '@playwright/test';

/** A virtualised list positions its rows absolutely, so DOM order says nothing about their order. */
export async function getTopOffset(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().top);
}
