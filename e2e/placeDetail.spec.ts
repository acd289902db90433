import { createAccount, likePlace, makeFriends } from '@test/server/accounts';

import { createAccountWithFriends } from './support/createAccountWithFriends';
import { expect, test } from './support/fixtures';
import { getButton, getTopOffset } from './support/locators';
import { createFriendGroup, createSharedPlace } from './support/sampleData';
import { uploadPhotos } from './support/uploadPhotos';

async function createFriendPlace() {
  const [aino, marco] = await createAccountWithFriends('Marco');
  const fields = { name: 'Trattoria Nova', likeInNote: 'Sit at the bar' };
  const place = await createSharedPlace(marco, [aino], fields);
  return { aino, marco, place, path: `/places/${place.id}` };
}

test('an open place is replaced by "No longer shared" when its owner stops sharing', async ({
  openApp,
}) => {
  const { aino, marco, path } = await createFriendPlace();
  const friendPage = await openApp({ account: aino, path });
  await expect(friendPage.getByRole('heading', { name: 'Trattoria Nova' })).toBeVisible();
  const ownerPage = await openApp({ account: marco, path });

  await ownerPage.getByRole('button', { name: 'Aino, Review or stop sharing' }).click();
  await ownerPage.getByRole('button', { name: 'Stop sharing with Aino' }).click();
  await getButton(ownerPage, 'Stop sharing').click();

  await expect(friendPage.getByRole('heading', { name: 'No longer shared' })).toBeVisible();
  await expect(friendPage.getByText('Sit at the bar')).toHaveCount(0);
  await expect(ownerPage.getByRole('button', { name: /^Only you/ })).toBeVisible();
});

test("a friend's like-in and note appear on an open place", async ({ openApp }) => {
  const { aino, marco, place, path } = await createFriendPlace();
  const page = await openApp({ account: marco, path });
  await expect(page.getByRole('button', { name: 'You like it, see who' })).toBeVisible();

  await likePlace(aino, place, 'Ask for the tiramisu');

  await expect(page.getByRole('button', { name: 'You and Aino like it' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Aino, .*: Ask for the tiramisu/ })).toBeVisible();
});

test("a friend's place, shared offline, arrives as the sender's copy", async ({ openApp }) => {
  const { aino, marco, place, path } = await createFriendPlace();
  await uploadPhotos(marco, place, ['pasta']);
  const leila = await createAccount('Leila');
  await makeFriends(aino, leila);
  const page = await openApp({ account: aino, path });
  await getButton(page, 'Share').click();
  await page.getByRole('checkbox', { name: 'Leila' }).click();
  await page.context().setOffline(true);

  await getButton(page, 'Send').click();
  await expect(page.getByText('Pending sync').last()).toBeVisible();
  await page.context().setOffline(false);

  const recipientPage = await openApp({ account: leila, path: '/inbox' });
  await recipientPage.getByRole('button', { name: 'Unread, Trattoria Nova, from Aino' }).click();
  await expect(recipientPage.getByText(/· Shared by Aino$/)).toBeVisible();
  await expect(recipientPage.getByText('Sit at the bar')).toHaveCount(0);
  await expect(recipientPage.getByRole('button', { name: /^Photo 1/ })).toHaveCount(0);
});

test('the viewer opens on the pressed photo and steps through the rest', async ({ openApp }) => {
  const { aino, marco, place, path } = await createFriendPlace();
  await uploadPhotos(marco, place, ['pasta', 'wine', 'pizza', 'salad']);
  const page = await openApp({ account: aino, path });
  const viewer = page.getByRole('dialog', { name: 'Photos of Trattoria Nova' });

  await page.getByRole('button', { name: 'Photo 4 of 4' }).click();
  await expect(viewer.getByRole('img', { name: 'Photo 4 of 4' })).toBeInViewport({ ratio: 0.99 });

  await viewer.getByRole('button', { name: 'Next photo' }).click();
  await expect(viewer.getByRole('img', { name: 'Photo 1 of 4' })).toBeInViewport({ ratio: 0.99 });
  await expect(viewer.getByText('1 of 4')).toBeVisible();
});

test('the top bar blocks taps on the controls that it covers', async ({ openApp }) => {
  const { aino, path } = await createFriendPlace();
  const page = await openApp({ account: aino, path });
  await page.setViewportSize({ width: 390, height: 400 });
  const shareButton = getButton(page, 'Share');

  await shareButton.evaluate((button) => button.scrollIntoView({ block: 'start' }));
  await expect.poll(() => getTopOffset(shareButton)).toBeLessThan(2);

  await expect
    .poll(() =>
      shareButton.evaluate((button) => button.contains(document.elementFromPoint(195, 30))),
    )
    .toBe(false);
});

test('a double tap zooms a photo in the viewer', async ({ openApp }) => {
  const { aino, marco, place, path } = await createFriendPlace();
  await uploadPhotos(marco, place, ['pasta']);
  const page = await openApp({ account: aino, path });
  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 1' });
  const getImageWidth = async () => (await photo.locator('img').last().boundingBox())?.width;
  await expect.poll(getImageWidth).toBe(390);

  await photo.dblclick();

  await expect.poll(getImageWidth).toBeGreaterThan(900);
});

test('the wide layout shows the name in the top bar only after a scroll', async ({ openApp }) => {
  const { aino, trattoria } = await createFriendGroup();
  const page = await openApp({ account: aino, path: `/places/${trattoria.id}` });
  await page.setViewportSize({ width: 1280, height: 640 });
  const barTitle = page.locator('[aria-hidden="true"]').getByText('Trattoria Nova').locator('..');
  await page.getByRole('heading', { name: 'Trattoria Nova' }).hover();
  await expect(barTitle).toHaveCSS('opacity', '0');

  await page.mouse.wheel(0, 4000);
  await expect(barTitle).toHaveCSS('opacity', '1');
});

test('the wide layout scrolls from over the hero and from over the margin', async ({ openApp }) => {
  const { aino, marco, trattoria } = await createFriendGroup();
  await uploadPhotos(marco, trattoria, ['pasta', 'wine']);
  const page = await openApp({ account: aino, path: `/places/${trattoria.id}` });
  await page.setViewportSize({ width: 1280, height: 640 });
  const heading = page.getByRole('heading', { name: 'Trattoria Nova' });
  await getButton(page, 'Next photo').click();

  await page.mouse.wheel(0, 4000);
  await expect(heading).not.toBeInViewport();
  await expect(getButton(page, 'Photo 2 of 2')).toBeInViewport({ ratio: 0.9 });

  await page.mouse.move(20, 400);
  await page.mouse.wheel(0, -4000);
  await expect(heading).toBeInViewport();
});
