import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFriend, buildFriendship, buildPlace } from '@test/factories';
import { createFakeNotifications } from '@test/fakes/notifications';
import { createFakeServices } from '@test/fakes/services';
import { fillField, findButton, pressButton } from '@test/interactions';
import { startApp } from '@test/renderApp';
import { listRequestBodies, stubSession } from '@test/requests';

const SETTINGS_PATH = '/profile/notifications';
const marco = buildFriend({ displayName: 'Marco Rossi' });
const place = buildPlace({ ownerId: marco.id });

async function renderWithPush(
  path,
  options = {},
  friendships = [buildFriendship({ user: marco })],
) {
  const notifications = createFakeNotifications(options);
  const services = createFakeServices({
    signedIn: { friendships, places: [place] },
    services: { notifications },
  });
  services.network.stubRoute('PUT /me/push-token', () => ({ status: 204 }));
  return { ...(await startApp(services, path)), notifications };
}

function expectRegisteredTokens(services, expectedTokens) {
  return waitFor(() => {
    const bodies = listRequestBodies(services, 'PUT /me/push-token');
    expect(bodies.map(({ token }) => token)).toEqual(expectedTokens);
  });
}

async function signIn(services) {
  stubSession(services, 'POST /auth/session', { token: 'second-session' });
  await fillField('Email', 'aino@example.com');
  await fillField('Password', 'correct horse battery');
  await pressButton('Sign in');
}

async function expireSession(services) {
  await act(async () => services.network.sockets.at(-1).closeFromServer(4401));
  await findButton('Sign in');
}

describe('the permission prompt', () => {
  test('does not appear before the user has a friend or a request', async () => {
    const { notifications } = await renderWithPush('/friends', { permission: 'undetermined' }, []);
    await screen.findByText('No friends yet');
    expect(screen.queryByText('Hear from your friends')).toBeNull();
    expect(notifications.device.promptCount).toBe(0);
  });

  test('registers the device once the user agrees', async () => {
    const { services, user } = await renderWithPush('/friends', { permission: 'undetermined' });
    await user.press(await findButton('Turn on notifications'));
    await expectRegisteredTokens(services, ['first-token']);
  });

  test('leaves the system prompt unused after "Not now"', async () => {
    const { notifications, user } = await renderWithPush('/friends', {
      permission: 'undetermined',
    });
    await user.press(await findButton('Not now'));
    expect(screen.queryByText('Hear from your friends')).toBeNull();
    expect(notifications.device.promptCount).toBe(0);
  });
});

describe('the device token', () => {
  test('is registered again when it rotates', async () => {
    const { services, notifications } = await renderWithPush('/places', { permission: 'granted' });
    await expectRegisteredTokens(services, ['first-token']);
    notifications.rotateToken('second-token');
    await expectRegisteredTokens(services, ['first-token', 'second-token']);
  });

  test('is registered again for a new session', async () => {
    const app = await renderWithPush('/places', { permission: 'granted' });
    await expectRegisteredTokens(app.services, ['first-token']);
    await expireSession(app.services);
    await signIn(app.services);
    await expectRegisteredTokens(app.services, ['first-token', 'first-token']);
  });

  test('is registered after permission was granted in Settings', async () => {
    const { services, notifications } = await renderWithPush(SETTINGS_PATH);
    await screen.findByText('Notifications are blocked');
    notifications.device.permission = 'granted';
    await act(async () => services.enterForeground());
    await expectRegisteredTokens(services, ['first-token']);
  });

  test('is registered when the connection returns', async () => {
    const notifications = createFakeNotifications({ permission: 'granted' });
    const services = createFakeServices({
      signedIn: {},
      isOnline: false,
      services: { notifications },
    });
    await startApp(services);
    await act(async () => services.network.setOnline(true));
    await expectRegisteredTokens(services, ['first-token']);
  });
});

describe('delivered notifications', () => {
  test('stay while the session lasts', async () => {
    const { notifications, unmount } = await renderWithPush('/places');
    await unmount();
    expect(notifications.device.dismissCount).toBe(0);
  });

  test('are dismissed when the session expires', async () => {
    const { services, notifications } = await renderWithPush('/places');
    await expireSession(services);
    await waitFor(() => expect(notifications.device.dismissCount).toBe(1));
  });
});

describe('a tap', () => {
  test('that launches the app opens the recommended place', async () => {
    await renderWithPush(undefined, { launchData: { type: 'recommendation', placeId: place.id } });
    expect(await findButton('Directions')).toBeOnTheScreen();
  });

  test('while signed out opens the place after sign-in', async () => {
    const app = await renderWithPush('/places');
    await expireSession(app.services);
    app.notifications.tapNotification({ type: 'like_in', placeId: place.id });
    await signIn(app.services);
    expect(await findButton('Directions')).toBeOnTheScreen();
  });

  test('on a friend request opens Friends from another screen', async () => {
    const { notifications } = await renderWithPush(SETTINGS_PATH);
    await act(async () => notifications.tapNotification({ type: 'friend_request' }));
    expect(await findButton('Invite a friend')).toBeOnTheScreen();
  });

  test('with unknown data stays on the screen', async () => {
    const { notifications } = await renderWithPush(SETTINGS_PATH);
    await act(async () => notifications.tapNotification({ type: 'like_in' }));
    expect(screen.getByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });
});
