import { createAccount, createPlace, makeFriends, sharePlace } from '@test/server/accounts';

import { expect, test } from '../support/fixtures';
import { getField } from '../support/locators';
import { addPhotos, readSeedPhoto } from '../support/photos';
import { fetchPlace, savePlace } from '../support/placeForm';

test('Acceptance check 2: Private by default', async ({ openApp }) => {
  const [owner, friend] = await Promise.all([createAccount('Aino'), createAccount('Marco')]);
  await makeFriends(owner, friend);
  const friendPage = await openApp({ account: friend, path: '/places' });
  const ownerPage = await openApp({ account: owner, path: '/places' });

  await ownerPage.getByRole('button', { name: 'Add', exact: true }).click();
  await getField(ownerPage, 'Name').fill('Trattoria Nova');
  await ownerPage.getByRole('button', { name: 'Add phone' }).click();
  await getField(ownerPage, 'Phone').fill('040 123 4567');
  await ownerPage.getByRole('button', { name: 'Add tags' }).click();
  await getField(ownerPage, 'Tags').pressSequentially('Pasta\ndate night\n');
  await addPhotos(ownerPage, [await readSeedPhoto('pasta')]);
  await expect(ownerPage.getByRole('button', { name: 'Photo 1, cover' })).toBeVisible();
  const placeId = await savePlace(ownerPage);

  await expect
    .poll(() => fetchPlace(owner, placeId))
    .toMatchObject({
      phone: '+358401234567',
      tags: ['pasta', 'date night'],
      photoIds: [expect.any(String)],
      visibility: 'private',
    });
  await ownerPage.goBack();
  await expect(
    ownerPage.getByRole('checkbox', { name: 'Like Trattoria Nova, 1 like-in' }),
  ).toBeVisible();

  // A place shared afterwards shows that the friend's list is up to date.
  await sharePlace(owner, await createPlace(owner, { name: 'Little Crane' }), friend);
  await friendPage.getByRole('radio', { name: 'Friends’' }).click();
  await expect(friendPage.getByRole('button', { name: /^Little Crane/ })).toBeVisible();
  await expect(friendPage.getByText('Trattoria Nova')).toHaveCount(0);
  expect(await fetchPlace(friend, placeId)).toBeNull();
});
