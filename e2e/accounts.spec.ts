import { readFile } from 'node:fs/promises';

import { createAccount, createEmail, createPlace, getApiUrl } from '@test/server/accounts';

import {
  completeOnboarding,
  listMail,
  readLatestCode,
  requestResetCode,
  signIn,
  signUp,
} from './support/auth';
import { choosePhoto } from './support/choosePhoto';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

test('a new user signs up, is onboarded and reaches an empty Places', async ({ openApp }) => {
  const page = await openApp();

  await signUp(page, createEmail());
  await completeOnboarding(page, 'Aino Laine');

  await expect(page.getByText('No places yet')).toBeVisible();
});

test('a link opened while signed out is followed after sign-in', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const place = await createPlace(account, { name: 'Trattoria Nova' });
  const page = await openApp({ path: `/places/${place.id}` });

  await signIn(page, { ...account, email: `${account.email.toUpperCase()} ` });

  await expect(page.getByRole('heading', { name: 'Trattoria Nova' })).toBeVisible();
  await expect(page).toHaveURL(`/places/${place.id}`);
});

test('sign-in offers "Try again" after 10 s without an answer', async ({ openApp }) => {
  const page = await openApp();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.clock.install();
  await page.route(`${getApiUrl()}/auth/session`, () => {});
  const request = page.waitForRequest(`${getApiUrl()}/auth/session`);

  await signIn(page, { email: 'aino@example.com', password: 'correct horse' });
  await request;
  await page.clock.fastForward(10_000);

  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(getField(page, 'Password')).toHaveValue('correct horse');
});

test('a reset of an unconfirmed account opens Friends for review', async ({ openApp }) => {
  const { email } = await createAccount('Aino');
  const page = await openApp();

  await requestResetCode(page, email);
  await getField(page, '6-digit code').fill(await readLatestCode(email));
  await getField(page, 'New password').fill('a different password');
  await getButton(page, 'Set password and sign in').click();
  await getButton(page, 'Review friends').click();

  await expect(page).toHaveURL('/friends');
});

test('a corrected address is confirmed with its mailed code', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/profile' });
  const correctedEmail = createEmail();

  await getButton(page, 'Confirm').click();
  await getButton(page, 'Correct it').click();
  await getField(page, 'Email').fill(correctedEmail);
  await getButton(page, 'Save and send code').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getField(page, '6-digit code').fill(await readLatestCode(correctedEmail));

  await expect(page.getByText(`Friends can now find you by ${correctedEmail}.`)).toBeVisible();
});

test('a chosen photo becomes the avatar', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const page = await openApp({ account, path: '/profile/edit' });

  await getButton(page, 'Add a photo').click();
  await choosePhoto(page, 'Choose from gallery');

  await expect(getButton(page, 'Change photo')).toBeVisible();
  expect((await account.api.GET('/me')).data?.avatarUrl).toContain('/avatar/');
});

test('feedback with a screenshot is mailed to the makers', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const page = await openApp({ account, path: '/profile/feedback' });
  const message = `The map is blank for ${account.user.id}`;

  await getField(page, 'Your message').fill(message);
  await choosePhoto(page, 'Add a screenshot');
  await expect(page.getByText('Screenshot attached')).toBeVisible();
  await getButton(page, 'Send').click();

  await expect(page.getByText('Thanks! Your feedback was sent.')).toBeVisible();
  expect((await listMail()).filter(({ text }) => text.includes(message))).toHaveLength(1);
});

test('the export downloads the user’s places as GeoJSON', async ({ openApp }) => {
  const account = await createAccount('Aino');
  await createPlace(account, { name: 'Bäckerei Süß', lat: 52.52, lng: 13.4 });
  const page = await openApp({ account, path: '/profile' });

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my places' }).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(/^pinfolk-places-[\d-]{10}\.geojson$/);
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).features).toMatchObject([
    { geometry: { coordinates: [13.4, 52.52] }, properties: { name: 'Bäckerei Süß' } },
  ]);
});

test('signing out other devices returns them to Sign-in', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const otherPage = await openApp({ account });
  await expect(otherPage.getByText('No places yet')).toBeVisible();
  const page = await openApp({ path: '/profile' });
  await signIn(page, account);

  await getButton(page, 'Sign out other devices').click();
  await getButton(page, 'Sign them out').click();

  await expect(otherPage.getByText('Your session has ended')).toBeVisible();
  await expect(getButton(page, 'Edit profile')).toBeAttached();
});

test('a deleted account can no longer sign in', async ({ openApp }) => {
  const account = await createAccount('Aino');
  const page = await openApp({ account, path: '/profile' });

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await signIn(page, account);

  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
});
