import {
  createAccount,
  createEmail,
  createPlace,
  getApiUrl,
  makeFriends,
} from '@test/server/accounts';

import { readLatestCode, requestResetCode, signIn } from '../support/auth';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getButton, getField } from '../support/locators';
import { drawPhoto } from '../support/photos';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await signIn(page, { email: 'nobody@example.com', password: 'not the password' });
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');

  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
});

test('a waiting invite', async ({ openApp }) => {
  const page = await openApp({ path: '/invite/K7M2QX9P' });
  await expect(page.getByText('An invite is waiting')).toBeVisible();
  await captureScreen(page, 'sign-in-invite');
});

test('an expired session', async ({ openApp }) => {
  const account = await createAccount('Aino Laine');
  const page = await openApp({ account });
  await expect(page.getByText('No places yet')).toBeVisible();
  await account.api.DELETE('/auth/session');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('sign-up and onboarding', async ({ openApp }) => {
  const account = await createAccount('Aino Laine');
  const page = await openApp({ path: '/sign-up' });
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'sign-up-invalid');

  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill(account.password);
  await getField(page, 'Invite code (optional)').fill('K7M2QX9P');
  await getButton(page, 'Create account').click();
  await expect(getButton(page, 'Reset password')).toBeVisible();
  await captureScreen(page, 'sign-up-email-in-use');

  await getField(page, 'Email').fill(createEmail());
  await getButton(page, 'Create account').click();
  await getField(page, 'Your name').fill('Aino Laine');
  await captureScreen(page, 'onboarding-profile');

  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Allow location')).toBeVisible();
  await captureScreen(page, 'onboarding-location');
});

test('password reset', async ({ openApp }) => {
  const { email } = await createAccount('Aino Laine');
  const page = await openApp({ path: '/forgot-password' });
  await expect(getButton(page, 'Send code')).toBeVisible();
  await captureScreen(page, 'forgot-password');

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await requestResetCode(page, email);
  await getField(page, '6-digit code').fill('482');
  await captureScreen(page, 'reset-password');

  await getField(page, '6-digit code').fill(await readLatestCode(email));
  await getField(page, 'New password').fill('a different password');
  await getButton(page, 'Set password and sign in').click();
  await expect(getButton(page, 'Review friends')).toBeVisible();
  await captureScreen(page, 'reset-review-friends');
});

test('profile', async ({ openApp }) => {
  const [account, friend] = await Promise.all([createAccount('Aino Laine'), createAccount('Tom')]);
  await makeFriends(account, friend);
  await account.api.PATCH('/me', { body: { phone: '+358401234567' } });
  await createPlace(account, { name: 'Trattoria Nova' });
  await createPlace(account, { name: 'Bäckerei Süß', lat: 52.52, lng: 13.4 });
  const page = await openApp({ account, path: '/profile' });
  await expect(page.getByText('2 cities')).toBeVisible();
  await captureScreen(page, 'profile');

  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-account');

  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'profile-delete-account');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'About').click();
  await captureScreen(page, 'about');
});

test('editing the profile', async ({ openApp }) => {
  const [account, other] = await Promise.all([
    createAccount('Maria-Alexandra Wolfeschlegelsteinhausen'),
    createAccount('Tom'),
  ]);
  const page = await openApp({ account, path: '/profile' });
  await expect(page.getByText('0 places')).toBeVisible();
  await captureScreen(page, 'profile-long-name');

  await getButton(page, 'Edit profile').click();
  await getField(page, 'Username').fill(other.user.username);
  await getButton(page, 'Save').click();
  await expect(page.getByText('That username is taken.')).toBeVisible();
  await captureScreen(page, 'edit-profile');
});

test('email confirmation', async ({ openApp }) => {
  const account = await createAccount('Aino Laine');
  const page = await openApp({ account, path: '/profile/email' });
  const code = await readLatestCode(account.email);
  await getField(page, '6-digit code').fill(code === '482913' ? '482914' : '482913');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await captureScreen(page, 'confirm-email');

  await getButton(page, 'Correct it').click();
  await captureScreen(page, 'confirm-email-correction');
  await page.keyboard.press('Escape');

  await getField(page, '6-digit code').fill(code);
  await expect(page.getByText('Email confirmed')).toBeVisible();
  await captureScreen(page, 'confirm-email-done');
});

test('feedback', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/profile/feedback' });
  await expect(getButton(page, 'Send')).toBeVisible();
  await captureScreen(page, 'feedback');

  await getField(page, 'Your message').fill('The pin jumps when I zoom out on the map.');
  const screenshot = await drawPhoto(page, { width: 390, height: 844 });
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a screenshot').click();
  await (await fileChooser).setFiles(screenshot);
  await expect(page.getByText('Screenshot attached')).toBeVisible();
  await page.route(`${getApiUrl()}/feedback`, (route) => route.abort());
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'feedback-unreachable');
});

test('profile actions while offline', async ({ openApp }) => {
  const account = await createAccount('Aino Laine');
  await createPlace(account, { name: 'Trattoria Nova' });
  const page = await openApp({ account });
  const likeInButton = page.getByRole('checkbox', { name: 'Like Trattoria Nova' });
  await expect(likeInButton).toBeVisible();
  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await likeInButton.click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign out anyway')).toBeVisible();
  await captureScreen(page, 'profile-sign-out-unsynced');
  await getButton(page, 'Stay signed in').click();

  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Add a photo').click();
  await captureScreen(page, 'edit-profile-photo-source');

  const photo = await drawPhoto(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  await (await fileChooser).setFiles(photo);
  await expect(page.getByText('Your photo wasn’t changed')).toBeVisible();
  await captureScreen(page, 'edit-profile-photo-failed');
});
