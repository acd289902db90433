import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { buildFriend, buildFriendship, buildId, buildMe, buildPlace } from '@test/factories';
import { createFakeNotifications } from '@test/fakes/notifications';
import { createFakeServices } from '@test/fakes/services';
import { findButton } from '@test/interactions';
import { startApp } from '@test/renderApp';
import { listRequestBodies } from '@test/requests';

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
  services.network.stub('PUT /me/push-token', () => ({ status: 204 }));
  return { ...(await startApp(services, path)), notifications };
}

function expectRegisteredTokens(services, expectedTokens) {
  return waitFor(() => {
    const requests = services.network.requests.filter(({ path }) => path === '/me/push-token');
    expect(requests.map(({ body }) => body.token)).toEqual(expectedTokens);
  });
}

/** Testing Library's `switch` role and `checked` filter know only the iOS host component. */
function expectSwitchValue(name, expectedValue) {
  const propName = Platform.OS === 'ios' ? 'value' : 'on';
  return waitFor(() => expect(screen.getByLabelText(name)).toHaveProp(propName, expectedValue));
}

async function signIn({ services, user }) {
  services.network.stub('POST /auth/session', () => ({
    body: { token: 'second-session', user: buildMe(), isNewAccount: false },
  }));
  await user.paste(await screen.findByLabelText('Email'), 'aino@example.com');
  await user.paste(screen.getByLabelText('Password'), 'correct horse battery');
  await user.press(await findButton('Sign in'));
}

async function expireSession(services) {
  await act(async () => services.network.sockets.at(-1).disconnect(4401));
  await findButton('Sign in');
}

describe('the settings', () => {
  const name = 'Like-ins on my places';

  test('shows a change before the server answers', async () => {
    const { services } = await renderWithPush(SETTINGS_PATH);
    let sendResponse;
    services.network.stub('PATCH /me', () => new Promise((resolve) => (sendResponse = resolve)));

    await fireEvent(await screen.findByLabelText(name), 'valueChange', false);
    await waitFor(() => expect(sendResponse).toBeDefined());

    await expectSwitchValue(name, false);
    await act(async () => sendResponse({ body: buildMe() }));
  });

  test('sends only the changed setting', async () => {
    const { services } = await renderWithPush(SETTINGS_PATH);

    await fireEvent(await screen.findByLabelText(name), 'valueChange', false);

    const expectedBody = { notificationSettings: { likeIns: false } };
    await waitFor(() => expect(listRequestBodies(services, 'PATCH /me')).toEqual([expectedBody]));
  });

  test('reverts a change that fails', async () => {
    await renderWithPush(SETTINGS_PATH);
    await fireEvent(await screen.findByLabelText(name), 'valueChange', false);
    expect(await screen.findByText('Couldn’t save your choice')).toBeOnTheScreen();
    await expectSwitchValue(name, true);
  });

  test('leads to Settings when permission is denied', async () => {
    const { user } = await renderWithPush(SETTINGS_PATH, {
      permission: 'undetermined',
      promptResult: 'blocked',
    });
    await user.press(await findButton('Turn on'));
    await user.press(await findButton('Open Settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('notices a permission that was granted in Settings', async () => {
    const { services, notifications } = await renderWithPush(SETTINGS_PATH);
    await screen.findByText('Notifications are blocked');
    notifications.device.permission = 'granted';
    await act(async () => services.enterForeground());
    await expectRegisteredTokens(services, ['first-token']);
    expect(screen.queryByText('Notifications are blocked')).toBeNull();
  });
});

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
    await signIn(app);
    await expectRegisteredTokens(app.services, ['first-token', 'first-token']);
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

describe('a tap', () => {
  test('that launches the app opens the place and marks its recommendation read', async () => {
    const recommendationId = buildId();
    const launchData = { type: 'recommendation', placeId: place.id, recommendationId };
    const { services } = await renderWithPush(undefined, { launchData });
    expect(await findButton('Directions')).toBeOnTheScreen();
    const body = { ids: [recommendationId], read: true };
    await waitFor(() =>
      expect(services.network.requests).toContainEqual(expect.objectContaining({ body })),
    );
  });

  test('while signed out opens the place after sign-in', async () => {
    const app = await renderWithPush('/places');
    await expireSession(app.services);
    app.notifications.tapNotification({ type: 'like_in', placeId: place.id });
    await signIn(app);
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
