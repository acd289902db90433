import type { Page } from '@playwright/test';

import { createAccount, createPlace, likePlace, makeFriends } from '@test/server/accounts';

import { createAccountWithFriends } from './support/createAccountWithFriends';
import { expect, test } from './support/fixtures';
import { getTopOffset } from './support/locators';
import { createSharedPlace } from './support/sampleData';

const getPicks = (page: Page) => page.getByRole('button', { name: /, number \d/ });

/** The list recycles its rows, so the order on screen is not the order in the document. */
function listPickNames(page: Page) {
  return getPicks(page).evaluateAll((picks) =>
    picks
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((pick) => pick.getAttribute('aria-label')?.split(',')[0]),
  );
}

test("three friends' places at one café are listed as one venue", async ({ openApp }) => {
  const [viewer, sara, ...owners] = await createAccountWithFriends('Sara', 'Marco', 'Leila', 'Tom');
  const names = ['Café Söderlund', 'soderlund cafe', 'The Söderlund'];
  for (const [index, name] of names.entries()) {
    await createSharedPlace(owners[index], [viewer], { name, categoryId: 'cafe' });
  }
  // Neither Sara's private place nor her bar counts towards the venue.
  await createPlace(sara, { name: 'Café Söderlund', categoryId: 'cafe' });
  await createSharedPlace(sara, [viewer], { name: 'Söderlund Bar', categoryId: 'bar' });

  const page = await openApp({ account: viewer, path: '/nearby' });

  await expect.poll(() => listPickNames(page)).toEqual(['Café Söderlund', 'Söderlund Bar']);
  await expect(
    page.getByRole('checkbox', { name: 'Like Café Söderlund, 3 like-ins' }),
  ).toBeVisible();
});

test("the note on a friend's private place of a venue is not searchable", async ({ openApp }) => {
  const [viewer, marco, sara] = await createAccountWithFriends('Marco', 'Sara');
  await createSharedPlace(marco, [viewer], { name: 'Café Söderlund' });
  await createPlace(sara, { name: 'Café Söderlund', likeInNote: 'Secret' });
  const page = await openApp({ account: viewer, path: '/nearby' });
  await expect(getPicks(page)).toHaveCount(1);

  await page.getByRole('searchbox', { name: 'Search nearby' }).fill('Secret');

  await expect(page.getByText('No picks match')).toBeVisible();
});

test.describe('live order', () => {
  async function createTwoPicks() {
    const [viewer, marco, leila] = await createAccountWithFriends('Marco', 'Leila');
    await makeFriends(marco, leila);
    const olderPlace = await createSharedPlace(marco, [viewer, leila], { name: 'Older' });
    await createSharedPlace(marco, [viewer], { name: 'Newer' });
    return { viewer, leila, olderPlace };
  }

  test("a friend's like-in and note reorder the viewer's open list", async ({ openApp }) => {
    const { viewer, leila } = await createTwoPicks();
    const viewerPage = await openApp({ account: viewer, path: '/nearby' });
    await expect.poll(() => listPickNames(viewerPage)).toEqual(['Newer', 'Older']);

    const leilaPage = await openApp({ account: leila, path: '/nearby' });
    await leilaPage.getByRole('checkbox', { name: 'Like Older' }).click();
    await leilaPage.getByRole('button', { name: 'Add note' }).click();
    await leilaPage.getByRole('textbox', { name: 'Your note' }).fill('Try the soup');
    await leilaPage.getByRole('button', { name: 'Save note' }).click();

    await expect.poll(() => listPickNames(viewerPage)).toEqual(['Older', 'Newer']);
    await expect(viewerPage.getByText('“Try the soup” Leila')).toBeVisible();
  });

  test('rows keep their order during a touch', async ({ openApp }) => {
    const { viewer, leila, olderPlace } = await createTwoPicks();
    const page = await openApp({ account: viewer, path: '/nearby' });
    await expect.poll(() => listPickNames(page)).toEqual(['Newer', 'Older']);
    const sectionTitle = page.getByRole('heading', { name: 'Friends’ picks' });
    const touches = [{ identifier: 0, clientX: 50, clientY: 280 }];

    await sectionTitle.dispatchEvent('touchstart', { touches, changedTouches: touches });
    await likePlace(leila, olderPlace);
    await expect(page.getByRole('checkbox', { name: 'Like Older, 2 like-ins' })).toBeVisible();
    // Longer than a row takes to slide to a new rank.
    await page.waitForTimeout(600);
    expect(await listPickNames(page)).toEqual(['Newer', 'Older']);

    await sectionTitle.dispatchEvent('touchend', { touches: [], changedTouches: touches });
    await expect.poll(() => listPickNames(page)).toEqual(['Older', 'Newer']);
  });
});

test('Closest puts the nearest pick first', async ({ openApp }) => {
  const [viewer, marco] = await createAccountWithFriends('Marco');
  await createSharedPlace(marco, [viewer], { name: 'Near' });
  await createSharedPlace(marco, [viewer], { name: 'Far', lat: 60.175 });
  const page = await openApp({ account: viewer, path: '/nearby' });
  await expect.poll(() => listPickNames(page)).toEqual(['Far', 'Near']);

  await page.getByRole('button', { name: 'Order: Most liked' }).click();

  await expect.poll(() => listPickNames(page)).toEqual(['Near', 'Far']);
});

test('a wide window lays the picks out in a grid', async ({ openApp }) => {
  const [viewer, marco] = await createAccountWithFriends('Marco');
  for (const name of ['First', 'Second']) await createSharedPlace(marco, [viewer], { name });
  const page = await openApp({ account: viewer, path: '/nearby' });
  await expect(getPicks(page)).toHaveCount(2);

  await page.setViewportSize({ width: 900, height: 800 });

  await expect(async () => {
    const picks = await getPicks(page).all();
    expect(picks).toHaveLength(2);
    const [firstOffset, secondOffset] = await Promise.all(picks.map(getTopOffset));
    expect(secondOffset).toBe(firstOffset);
  }).toPass();
});

test('a pick opens its place', async ({ openApp }) => {
  const [viewer, marco] = await createAccountWithFriends('Marco');
  const place = await createSharedPlace(marco, [viewer], { name: 'Trattoria Nova' });
  const page = await openApp({ account: viewer, path: '/nearby' });

  await getPicks(page).click();

  await expect(page).toHaveURL(new RegExp(`/places/${place.id}$`));
});

test('a provider result opens Add Place', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/nearby' });

  await page.getByRole('searchbox', { name: 'Search nearby' }).fill('ateneum');
  await page
    .getByRole('button', { name: /^Ateneum, Sight/ })
    .first()
    .click();

  await expect(page).toHaveURL(/\/places\/new/);
});
