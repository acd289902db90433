import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { appleProvider } from './apple';
import { createAppleWebProvider } from './appleWeb';
import { createGoogleProvider } from './google';
import { createGoogleWebProvider } from './googleWeb';
import { createIdentityProviders } from './providers';

jest.mock('./loadScript', () => ({ loadScript: async () => {} }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({ configure() {}, async checkPlayServices() {} }) },
  getHostComponent: () => 'HostComponent',
}));

const createWebProviders: typeof createIdentityProviders =
  jest.requireActual('./providers.web').createIdentityProviders;

function computeDigest(nonce = '') {
  return createHash('sha256').update(nonce).digest('hex');
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', {}, ['apple']],
  ['ios', { googleWebClientId: 'web' }, ['apple']],
  ['ios', { googleWebClientId: 'web', googleIosClientId: 'ios' }, ['apple', 'google']],
  ['android', {}, []],
  ['android', { googleWebClientId: 'web' }, ['google']],
] as const)('%s with %j offers %j', (platform, settings, expectedNames) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createIdentityProviders(settings).map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  [{ appleServicesId: 'id' }, []],
  [{ appleServicesId: 'id', appleRedirectUri: 'https://example.com' }, ['apple']],
  [{ googleWebClientId: 'web' }, ['google']],
])('the web with %j offers %j', (settings, expectedNames) => {
  expect(createWebProviders(settings).map(({ name }) => name)).toEqual(expectedNames);
});

describe('Apple on iOS', () => {
  test('receives the digest of the returned nonce', async () => {
    (signInAsync as jest.Mock).mockResolvedValue({ identityToken: 'token', fullName: null });

    const credential = await appleProvider.requestCredential();

    expect(credential?.identityToken).toBe('token');
    expect(jest.mocked(signInAsync).mock.lastCall?.[0]?.nonce).toBe(
      computeDigest(credential?.nonce),
    );
  });

  test('gives no credential when cancelled', async () => {
    const error = Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' });
    jest.mocked(signInAsync).mockRejectedValue(error);

    expect(await appleProvider.requestCredential()).toBeNull();
  });
});

describe('Google on a phone', () => {
  function stubPrompt(response: object) {
    jest.spyOn(GoogleOneTapSignIn, 'presentExplicitSignIn').mockResolvedValue(response as never);
  }

  test('receives the digest of the returned nonce', async () => {
    const configure = jest.spyOn(GoogleOneTapSignIn, 'configure');
    stubPrompt({ type: 'success', data: { idToken: 'token', user: { name: 'Aino' } } });

    const credential = await createGoogleProvider('web').requestCredential();

    expect(credential).toMatchObject({ identityToken: 'token', fullName: 'Aino' });
    expect(configure.mock.lastCall?.[0].nonce).toBe(computeDigest(credential?.nonce));
  });

  test('gives no credential when cancelled', async () => {
    stubPrompt({ type: 'cancelled', data: null });

    expect(await createGoogleProvider('web').requestCredential()).toBeNull();
  });
});

describe('Apple on the web', () => {
  const auth = { init: jest.fn(), signIn: jest.fn() };
  const provider = createAppleWebProvider('id', 'https://example.com');
  beforeAll(() => Object.assign(globalThis, { AppleID: { auth } }));

  test('receives the digest of a new nonce for each attempt', async () => {
    auth.signIn.mockResolvedValue({ authorization: { id_token: 'token' } });
    provider.preloadPrompt?.();

    const first = await provider.requestCredential();
    const second = await provider.requestCredential();

    expect(second?.nonce).not.toBe(first?.nonce);
    expect(auth.init.mock.lastCall[0].nonce).toBe(computeDigest(second?.nonce));
  });

  test('gives no credential when its popup is closed', async () => {
    auth.signIn.mockRejectedValue({ error: 'popup_closed_by_user' });

    expect(await provider.requestCredential()).toBeNull();
  });
});

test('Google on the web receives the digest of the reported nonce', async () => {
  const id = { initialize: jest.fn(), renderButton: jest.fn() };
  Object.assign(globalThis, { google: { accounts: { id } } });
  const onCredential = jest.fn();
  const options = { width: 300, isDark: false, onCredential };

  await createGoogleWebProvider('web').renderButton({} as HTMLElement, options);
  const [config] = id.initialize.mock.lastCall;
  config.callback({ credential: 'token' });

  const [credential] = onCredential.mock.lastCall;
  expect(credential.identityToken).toBe('token');
  expect(config.nonce).toBe(computeDigest(credential.nonce));
});
