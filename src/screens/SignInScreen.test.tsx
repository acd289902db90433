import { screen, waitFor } from '@testing-library/react-native';

import type { PromptIdentityProvider } from '@/services/identity/types';
import { buildMe } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { fillField, pressButton, waitForFieldValue } from '@test/interactions';
import { renderApp, startApp } from '@test/renderApp';
import { buildRefusal, listRequestBodies, stubMeUpdate, stubSession } from '@test/requests';

// iOS draws this button natively, with the label that its `buttonType` selects.
jest.mock('expo-apple-authentication', () => {
  const { Button } = jest.requireActual('react-native');
  const actual = jest.requireActual('expo-apple-authentication');
  const titles = { [actual.AppleAuthenticationButtonType.CONTINUE]: 'Continue with Apple' };
  return {
    ...actual,
    AppleAuthenticationButton: ({ buttonType, onPress }) => (
      <Button title={titles[buttonType]} onPress={onPress} />
    ),
  };
});

const CREDENTIAL = { identityToken: 'identity-token', nonce: 'nonce', fullName: 'Aino Laine' };
const NEW_USER = buildMe({ displayName: null });

function renderWithApple(
  requestCredential: PromptIdentityProvider['requestCredential'] = async () => CREDENTIAL,
  path?: string,
) {
  const identityProviders = [{ kind: 'prompt', name: 'apple', requestCredential } as const];
  return renderApp({ path, services: { identityProviders } });
}

async function submitCredentials(buttonName: string, password = 'correct horse') {
  await fillField('Email', ' Aino@Example.com ');
  await fillField('Password', password);
  await pressButton(buttonName);
}

describe('sign-in', () => {
  test('sends the normalized address and opens Places', async () => {
    const { services } = await renderApp();
    stubSession(services, 'POST /auth/session');

    await submitCredentials('Sign in');

    expect(await screen.findByRole('heading', { name: 'Places' })).toBeOnTheScreen();
    expect(listRequestBodies(services, 'POST /auth/session')).toEqual([
      { provider: 'password', email: 'aino@example.com', password: 'correct horse' },
    ]);
  });

  test('shows the reason for a refusal', async () => {
    const { services } = await renderApp();
    services.network.stubRoute('POST /auth/session', () =>
      buildRefusal(401, 'invalid_credentials'),
    );

    await submitCredentials('Sign in');

    expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
  });

  test('keeps the form for "Try again" while the server is unreachable', async () => {
    const { services } = await renderApp({ isOnline: false });
    stubSession(services, 'POST /auth/session');
    await submitCredentials('Sign in');
    await screen.findByRole('button', { name: 'Try again' });

    services.network.setOnline(true);
    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Places' })).toBeOnTheScreen();
  });

  test('explains an expired session', async () => {
    const services = createFakeServices({ signedIn: {} });
    services.network.stubRoute('GET /me', () => buildRefusal(401, 'unauthenticated'));

    await startApp(services);

    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  });

  test('is reachable from an invite link, and keeps the invite', async () => {
    await renderApp({ path: '/invite/K7M2QX9P' });
    await screen.findByRole('button', { name: 'Create account' });

    await pressButton('Sign in');

    expect(await screen.findByText('Sign in to join your friend.')).toBeOnTheScreen();
  });
});

describe('an identity provider', () => {
  test('has no button unless it is configured', async () => {
    await renderWithApple();

    expect(screen.getByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  });

  test('shows the whole label that its guidelines allow', async () => {
    const google = { kind: 'prompt', name: 'google', requestCredential: async () => null } as const;
    await renderApp({ services: { identityProviders: [google] } });

    expect(screen.getByText('Continue with Google')).toBeOnTheScreen();
  });

  test('sends its token with the nonce and the waiting invite', async () => {
    const { services } = await renderWithApple(undefined, '/invite/K7M2QX9P');
    stubSession(services, 'POST /auth/session', { user: NEW_USER, isNewAccount: true });
    await screen.findByRole('button', { name: 'Create account' });

    await pressButton('Continue with Apple');

    await screen.findByLabelText('Your name');
    expect(listRequestBodies(services, 'POST /auth/session')).toEqual([
      {
        provider: 'apple',
        identityToken: 'identity-token',
        nonce: 'nonce',
        inviteCode: 'K7M2QX9P',
      },
    ]);
  });

  test('supplies the name that onboarding offers', async () => {
    const { services } = await renderWithApple();
    stubSession(services, 'POST /auth/session', { user: NEW_USER, isNewAccount: true });
    stubMeUpdate(services, 'PATCH /me');

    await pressButton('Continue with Apple');
    await waitForFieldValue('Your name', 'Aino Laine');
    await pressButton('Continue');

    await screen.findByText('Step 2 of 2');
    expect(services.serverData.me.displayName).toBe('Aino Laine');
  });

  test('causes no request and no error when it is cancelled', async () => {
    const requestCredential = jest.fn(async () => null);
    const { services } = await renderWithApple(requestCredential);

    await pressButton('Continue with Apple');

    await waitFor(() => expect(requestCredential).toHaveReturned());
    await screen.findByRole('button', { name: 'Continue with Apple', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
    expect(services.network.requests).toEqual([]);
  });

  test('is named when it fails', async () => {
    await renderWithApple(() => Promise.reject(new Error('The prompt did not open')));

    await pressButton('Continue with Apple');

    expect(await screen.findByText(/^Apple couldn’t sign you in/)).toBeOnTheScreen();
  });

  test('offers a reset when its address belongs to another account', async () => {
    const { services } = await renderWithApple();
    services.network.stubRoute('POST /auth/session', () => buildRefusal(409, 'email_in_use'));

    await pressButton('Continue with Apple');
    await pressButton('Reset password');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  test('opens from an invite link, with its code', async () => {
    await renderApp({ path: '/invite/K7M2QX9P' });

    await waitForFieldValue('Invite code (optional)', 'K7M2QX9P');
  });

  test.each([
    ['a pasted link', 'https://pinfolk.example/invite/k7m2qx9p', 'K7M2QX9P'],
    ['malformed text', 'K7M', null],
  ])('succeeds with %s as the invite code', async (_name, typedText, inviteCode) => {
    const { services } = await renderApp({ path: '/sign-up' });
    stubSession(services, 'POST /auth/accounts', { user: NEW_USER });

    await fillField('Invite code (optional)', typedText);
    await submitCredentials('Create account');

    await screen.findByLabelText('Your name');
    expect(listRequestBodies(services, 'POST /auth/accounts')).toMatchObject([{ inviteCode }]);
  });

  test('passes the typed address to Sign-in', async () => {
    await renderApp({ path: '/sign-up' });

    await fillField('Email', 'aino@example.com');
    await pressButton('Sign in');

    await screen.findByRole('button', { name: 'Forgot password?' });
    await waitForFieldValue('Email', 'aino@example.com');
  });

  test('rejects a short password', async () => {
    await renderApp({ path: '/sign-up' });

    await submitCredentials('Create account', 'short');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('offers a reset for an address that is in use', async () => {
    const { services } = await renderApp({ path: '/sign-up' });
    services.network.stubRoute('POST /auth/accounts', () => buildRefusal(409, 'email_in_use'));

    await submitCredentials('Create account');
    await pressButton('Reset password');

    await screen.findByRole('button', { name: 'Send code' });
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('aino@example.com');
  });
});

describe('password reset', () => {
  const RESET_PATH = '/reset-password?email=aino%40example.com';

  async function submitReset() {
    await fillField('6-digit code', '482 913');
    await fillField('New password', 'correct horse');
    await pressButton('Set password and sign in');
  }

  test('signs in with the mailed code and the new password', async () => {
    const { services } = await renderApp();
    services.network.stubRoute('POST /auth/password-reset/code', () => ({ status: 204 }));
    stubSession(services, 'POST /auth/password-reset');

    await fillField('Email', 'aino@example.com');
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await submitReset();

    expect(await screen.findByRole('heading', { name: 'Places' })).toBeOnTheScreen();
    expect(listRequestBodies(services, 'POST /auth/password-reset')).toEqual([
      { email: 'aino@example.com', code: '482913', password: 'correct horse' },
    ]);
  });

  test('reports a wrong code', async () => {
    const { services } = await renderApp({ path: RESET_PATH });
    services.network.stubRoute('POST /auth/password-reset', () =>
      buildRefusal(422, 'invalid_code'),
    );

    await submitReset();

    expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });

  test('opens Friends for review when the server asks for it', async () => {
    const { services } = await renderApp({ path: RESET_PATH });
    stubSession(services, 'POST /auth/password-reset', { shouldReviewFriends: true });

    await submitReset();
    await pressButton('Review friends');

    expect(await screen.findByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
  });

  test('asks for the address when a link lacks it', async () => {
    await renderApp({ path: '/reset-password' });

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
});
