import { act, screen, waitFor } from '@testing-library/react-native';

import { writeMe } from '@/store/userData';
import { buildFriend, buildFriendship, buildPlace, buildUser, VIEWER_ID } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { findButton } from '@test/interactions';
import { renderApp, startApp } from '@test/renderApp';
import { buildRefusal, listWrites } from '@test/requests';
import { startStore } from '@test/startStore';

const marco = buildFriend({ displayName: 'Marco Rossi', username: 'marco' });
const friendship = buildFriendship({ user: marco });
const incomingRequest = { ...friendship, status: 'pending' as const };
const sentRequest = { ...incomingRequest, requesterId: VIEWER_ID, addresseeId: marco.id };

function renderFriends(friendships, places = [], isOnline = true) {
  return renderApp({ path: '/friends', signedIn: { friendships, places }, isOnline });
}

function stubDeferredResponse(services, route) {
  const handler = jest.fn(() => deferredResponse);
  let resolveResponse;
  const deferredResponse = new Promise((resolve) => (resolveResponse = resolve));
  services.network.stubRoute(route, handler);
  return { handler, sendResponse: (response) => act(async () => resolveResponse(response)) };
}

async function searchUsers({ services, user }, text, response) {
  services.network.stubRoute('GET /users', () => response);
  await user.paste(screen.getByRole('searchbox', { name: 'Search username or email' }), text);
}

describe('the list', () => {
  test('says how many places a friend shares', async () => {
    await renderFriends([friendship], [buildPlace({ ownerId: marco.id })]);
    expect(await findButton('Marco Rossi, @marco, 1 place shared with you')).toBeOnTheScreen();
  });

  test('offers an invite when there are no friends', async () => {
    await renderFriends([]);
    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
    expect(await findButton('Invite a friend')).toBeOnTheScreen();
  });

  test('offers to share with a friend who can read none of the viewer’s places', async () => {
    const { user } = await renderFriends([friendship], [buildPlace()]);
    await user.press(await findButton('Share places with Marco'));
    expect(await findButton('Select all in Helsinki')).toBeOnTheScreen();
  });

  test('does not offer to share once a place is shared', async () => {
    await renderFriends([friendship], [buildPlace({ sharedWith: [marco.id] })]);
    await findButton('Marco Rossi, @marco');
    expect(screen.queryByRole('button', { name: 'Share places with Marco' })).toBeNull();
  });
});

describe('requests', () => {
  test('announces a request that arrives', async () => {
    const { services } = await renderFriends([]);

    services.serverData.friendships = [incomingRequest];
    await act(async () => services.enterForeground());

    expect(await screen.findByText('Marco Rossi wants to be your friend')).toBeOnTheScreen();
  });

  test('shows the friend before the server answers an accept', async () => {
    const { services, user } = await renderFriends([incomingRequest]);
    const { handler, sendResponse } = stubDeferredResponse(services, 'PATCH /friendships/{id}');

    await user.press(await findButton('Accept Marco Rossi'));

    expect(await findButton('Marco Rossi, @marco')).toBeOnTheScreen();
    expect(handler).toHaveBeenCalledWith(expect.objectContaining({ body: { status: 'accepted' } }));
    await sendResponse({ body: friendship });
  });

  test('offers to share places when a friendship starts', async () => {
    const { services } = await renderFriends([sentRequest]);

    services.serverData.friendships = [friendship];
    await act(async () => services.enterForeground());

    expect(await screen.findByText('Marco is now your friend')).toBeOnTheScreen();
    expect(await findButton('Share places')).toBeOnTheScreen();
  });

  test('does not announce an old friendship that the first pull brings', async () => {
    const services = createFakeServices({
      signedIn: { friendships: [friendship] },
      isOnline: false,
    });
    services.keyValueStorage.values.clear();
    await writeMe(services.keyValueStorage, services.serverData.me);
    const offlineApp = await startStore(services);
    await offlineApp.createPlace({ name: 'Löyly', categoryId: 'sight', lat: 60.15, lng: 24.93 });
    offlineApp.stopSync();
    await startApp(services, '/friends');

    await act(async () => services.network.setOnline(true));

    await findButton('Marco Rossi, @marco');
    expect(screen.queryByText('Marco is now your friend')).toBeNull();
  });

  test('restores a request and says why when the answer fails', async () => {
    const { user } = await renderFriends([incomingRequest], [], false);
    await user.press(await findButton('Accept Marco Rossi'));
    expect(await screen.findByText('Couldn’t accept Marco’s request')).toBeOnTheScreen();
    expect(await findButton('Accept Marco Rossi')).toBeOnTheScreen();
  });

  test('declines a request', async () => {
    const { services, user } = await renderFriends([incomingRequest]);
    services.network.stubRoute('PATCH /friendships/{id}', ({ body }) => {
      if (body.status === 'declined') services.serverData.friendships = [];
      return { body: { ...friendship, ...body } };
    });
    await user.press(await findButton('Decline Marco Rossi'));
    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
    await waitFor(() => expect(services.serverData.friendships).toEqual([]));
  });

  test('cancels a request only while it is pending', async () => {
    const { services, user } = await renderFriends([sentRequest]);
    const handler = jest.fn(() => ({ status: 204 }));
    services.network.stubRoute('DELETE /friendships/{id}', handler);

    await user.press(await findButton('Cancel request to Marco Rossi'));

    const expectedRequest = expect.objectContaining({ query: { status: 'pending' } });
    await waitFor(() => expect(handler).toHaveBeenCalledWith(expectedRequest));
  });

  test.each([
    ['Cancel request to Marco Rossi', 'DELETE', sentRequest],
    ['Decline Marco Rossi', 'PATCH', incomingRequest],
  ])('"%s" announces a friendship that has already started', async (label, method, request) => {
    const { services, user } = await renderFriends([request]);
    services.network.stubRoute(`${method} /friendships/{id}`, () => {
      services.serverData.friendships = [friendship];
      return buildRefusal(409, 'friend_request_not_pending');
    });

    await user.press(await findButton(label));

    expect(await screen.findByText('Marco is now your friend')).toBeOnTheScreen();
    expect(await findButton('Marco Rossi, @marco')).toBeOnTheScreen();
  });

  test('cancels a sent request without an error when it is already gone', async () => {
    const { services, user } = await renderFriends([sentRequest]);
    services.network.stubRoute('DELETE /friendships/{id}', () => {
      services.serverData.friendships = [];
      return buildRefusal(404, 'friendship_not_found');
    });
    await user.press(await findButton('Cancel request to Marco Rossi'));
    await waitFor(() => expect(listWrites(services)).toHaveLength(1));
    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Couldn’t/)).toBeNull();
  });
});

describe('an invited friend without a name', () => {
  const provisionalName = 'user3915072188';
  const user = { ...marco, displayName: provisionalName, username: provisionalName };

  test('is listed without the provisional username', async () => {
    await renderFriends([{ ...friendship, user }]);
    expect(await findButton('New friend, Just joined')).toBeOnTheScreen();
  });

  test('is announced once the name arrives', async () => {
    const { services } = await renderFriends([{ ...friendship, user }]);

    services.serverData.friendships = [friendship];
    await act(async () => services.enterForeground());

    expect(await screen.findByText('Marco is now your friend')).toBeOnTheScreen();
  });
});

describe('search', () => {
  const leila = buildUser({ displayName: 'Leila Haddad', username: 'leila' });

  test('shows a request as sent before the server answers', async () => {
    const app = await renderFriends([]);
    const { handler, sendResponse } = stubDeferredResponse(app.services, 'POST /friendships');
    await searchUsers(app, 'lei', { body: [leila] });
    await app.user.press(await findButton('Add Leila Haddad'));
    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
    expect(handler).toHaveBeenCalledWith(
      expect.objectContaining({ body: { addresseeId: leila.id } }),
    );
    await sendResponse({ body: {} });
  });

  test('gives the reason when a request is refused', async () => {
    const app = await renderFriends([]);
    app.services.network.stubRoute('POST /friendships', () =>
      buildRefusal(409, 'friend_request_cooldown'),
    );
    await searchUsers(app, 'lei', { body: [leila] });
    await app.user.press(await findButton('Add Leila Haddad'));
    expect(await screen.findByText(/You can ask again after 7 days/)).toBeOnTheScreen();
    expect(await findButton('Add Leila Haddad')).toBeOnTheScreen();
  });

  test('explains what it matches and offers an invite when nobody is found', async () => {
    await searchUsers(await renderFriends([friendship]), 'leila@example', { body: [] });
    expect(await screen.findByText(/their whole email address/)).toBeOnTheScreen();
    expect(await findButton('Invite a friend')).toBeOnTheScreen();
  });

  test('finds a friend by surname while offline', async () => {
    await searchUsers(await renderFriends([friendship], [], false), 'ROSSI ', { body: [] });
    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    expect(await findButton('Marco Rossi, @marco')).toBeOnTheScreen();
  });

  test('retries a failed search', async () => {
    const app = await renderFriends([]);
    await searchUsers(app, 'lei', buildRefusal(500, 'internal_error'));
    const retryButton = await findButton('Try again');
    app.services.network.stubRoute('GET /users', () => ({ body: [leila] }));
    await app.user.press(retryButton);
    expect(await findButton('Add Leila Haddad')).toBeOnTheScreen();
  });
});
