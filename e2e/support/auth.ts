import { expect, type Page } from '@playwright/test';

import { getApiUrl, PASSWORD } from '@test/server/accounts';

import { getButton, getField } from './locators';

export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Starts on Sign-in. */
export async function signUp(page: Page, email: string) {
  await getButton(page, 'Create an account').click();
  await submitSignUpForm(page, email);
}

/** Sign-in has the same fields, so this first waits for Sign-up. */
export async function submitSignUpForm(page: Page, email: string) {
  await expect(getButton(page, 'Create account')).toBeVisible();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Create account').click();
}

export async function completeOnboarding(page: Page, displayName: string) {
  await getField(page, 'Your name').fill(displayName);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Allow location').click();
}

/** Returns what the development entry's mail sender has recorded, oldest first. */
export async function listMail() {
  const response = await fetch(`${getApiUrl()}/dev/mail`);
  return (await response.json()) as { to: string; subject: string; text: string }[];
}

/** The development entry sends mail before it answers the request that caused it. */
export async function readLatestCode(email: string) {
  const latestMail = (await listMail()).filter(({ to }) => to === email).at(-1);
  const code = latestMail?.text.match(/\b\d{6}\b/)?.[0];
  expect(code, `a code mailed to ${email}`).toBeDefined();
  return String(code);
}

/** Starts on Sign-in, and ends on the form for the code and the new password. */
export async function requestResetCode(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}
