import { createAccount, createPlace, makeFriends, sharePlace } from '@test/server/accounts';

import { expect, test } from '../support/fixtures';
import { getTopOffset } from '../support/locators';

test('Acceptance check 4: Like-in ranking', async ({ openApp }) => {
  const [owner, friend] = await Promise.all([createAccount('Aino'), createAccount('Marco')]);
  await makeFriends(owner, friend);
  for (const name of ['Trattoria Nova', 'Little Crane']) {
    await sharePlace(owner, await createPlace(owner, { name }), friend);
  }
  const ownerPage = await openApp({ account: owner, path: '/places' });
  const friendPage = await openApp({ account: friend, path: '/places' });
  const [ownerView, friendView] = [ownerPage, friendPage].map((page) => {
    const likeInButton = page.getByRole('checkbox', { name: 'Like Trattoria Nova' });
    const otherButton = page.getByRole('checkbox', { name: 'Like Little Crane, 1 like-in' });
    const isRankedFirst = async () =>
      (await getTopOffset(likeInButton)) < (await getTopOffset(otherButton));
    return { likeInButton, isRankedFirst };
  });
  await expect.poll(ownerView.isRankedFirst).toBe(false);
  await expect.poll(friendView.isRankedFirst).toBe(false);

  await friendView.likeInButton.click();

  for (const { likeInButton, isRankedFirst } of [friendView, ownerView]) {
    await expect(likeInButton).toHaveAccessibleName('Like Trattoria Nova, 2 like-ins');
    await expect.poll(isRankedFirst).toBe(true);
  }
});
