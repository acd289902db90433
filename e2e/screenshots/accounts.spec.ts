import {
  createAccount,
  createEmail,
  createPlace,
  getApiUrl,
  makeFriends,
} from '@test/server/accounts';

import { readLatestCode, requestResetCode, signIn } from '../support/auth';
import { captureScreen, captureScreenWithText } from '../support/captureScreen';
import { choosePhoto } from '../support/choosePhoto';
import { expect, test } from '../support/fixtures';
import { injectIdentityProviders } from '../support/injectIdentityProviders';
import { closeSheet, getButton, getField, openTab } from '../support/locators';

test('sign-in', async ({ openApp }) => {
  const page = await openApp({ beforeLoad: injectIdentityProviders });
  await captureScreenWithText(page, 'sign-in', 'Continue with Google');

  await getButton(page, 'Continue with Apple').click();
  await captureScreenWithText(page, 'sign-in-provider-failed', 'Apple couldn’t sign you in');
  await page.reload();

  await signIn(page, { email: 'nobody@example.com', password: 'not the password' });
  await captureScreenWithText(page, 'sign-in-refused', 'Wrong email or password');

  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
});

test('a waiting invite', async ({ openApp }) => {
  const page = await openApp({ path: '/invite/K7M2QX9P', beforeLoad: injectIdentityProviders });
  await captureScreenWithText(page, 'sign-up-invite', 'Create your account to join your friend.');

  await getButton(page, 'Sign in').click();
  await captureScreenWithText(page, 'sign-in-invite', 'Sign in to join your friend.');
});

test('an expired session', async ({ openApp }) => {
  const account = await createAccount('Aino Laine');
  const page = await openApp({ account });
  await expect(page.getByText('No places yet')).toBeVisible();
  await account.api.DELETE('/auth/session');
  await captureScreenWithText(page, 'sign-in-expired', 'Your session has ended');
});

test('sign-up and onboarding', async ({ openApp }) => {
  const account = await createAccount('Aino Laine');
  const page = await openApp({ path: '/sign-up', beforeLoad: injectIdentityProviders });
  await captureScreenWithText(page, 'sign-up', 'Continue with Google');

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
  await captureScreenWithText(page, 'profile', '2 cities');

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
  await captureScreenWithText(page, 'profile-long-name', '0 places');

  await getButton(page, 'Edit profile').click();
  await getField(page, 'Username').fill(other.user.username);
  await getButton(page, 'Save').click();
  await captureScreenWithText(page, 'edit-profile', 'That username is taken.');
});

test('email confirmation', async ({ openApp }) => {
  const account = await createAccount('Aino Laine');
  const page = await openApp({ account, path: '/profile/email' });
  const code = await readLatestCode(account.email);
  await getField(page, '6-digit code').fill(code === '482913' ? '482914' : '482913');
  await captureScreenWithText(page, 'confirm-email', 'That code is wrong or has expired.');

  await getButton(page, 'Correct it').click();
  await captureScreen(page, 'confirm-email-correction');
  await closeSheet(page);

  await getField(page, '6-digit code').fill(code);
  await captureScreenWithText(page, 'confirm-email-done', 'Email confirmed');
});

test('feedback', async ({ openApp }) => {
  const page = await openApp({ account: await createAccount('Aino'), path: '/profile/feedback' });
  await expect(getButton(page, 'Send')).toBeVisible();
  await captureScreen(page, 'feedback');

  await getField(page, 'Your message').fill('The pin jumps when I zoom out on the map.');
  await choosePhoto(page, 'Add a screenshot');
  await expect(page.getByText('Screenshot attached')).toBeVisible();
  await page.route(`${getApiUrl()}/feedback`, (route) => route.abort());
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'feedback-unreachable');

  await getButton(page, 'Back').click();
  await captureScreenWithText(page, 'feedback-discard', 'Discard changes?');
  await getButton(page, 'Keep editing').click();

  await page.route(`${getApiUrl()}/feedback`, () => {});
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await captureScreen(page, 'feedback-sending');
});

test('profile actions while offline', async ({ openApp }) => {
  const account = await createAccount('Aino Laine');
  await createPlace(account, { name: 'Trattoria Nova' });
  const page = await openApp({ account });
  const likeInButton = page.getByRole('checkbox', { name: 'Like Trattoria Nova' });
  await expect(likeInButton).toBeVisible();
  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await likeInButton.click();
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign out anyway')).toBeVisible();
  await captureScreen(page, 'profile-sign-out-unsynced');
  await getButton(page, 'Stay signed in').click();

  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Add a photo').click();
  await captureScreen(page, 'edit-profile-photo-source');

  await choosePhoto(page, 'Choose from gallery');
  await captureScreenWithText(page, 'edit-profile-photo-failed', 'Your photo wasn’t changed');
});
