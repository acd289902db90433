import type { Page } from '@playwright/test';

import { getButton } from './locators';
import { readSeedPhoto } from './photos';

/** Clicks `buttonName`, and answers the file chooser that it opens with one photo. */
export async function choosePhoto(page: Page, buttonName: string) {
  const photo = await readSeedPhoto('coffee');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(photo);
}
