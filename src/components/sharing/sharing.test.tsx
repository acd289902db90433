import { act, screen, waitFor } from '@testing-library/react-native';

import { SEARCHABLE_FRIEND_COUNT } from '@/components/friends/FriendChecklist';
import { buildFriend, buildFriendship, buildId, buildLikeIn, buildPlace } from '@test/factories';
import { findButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { listRequestBodies, listWrites } from '@test/requests';

const marco = buildFriend({ displayName: 'Marco Rossi' });
const leila = buildFriend({ displayName: 'Leila Haddad' });
const paivi = buildFriend({ displayName: 'Päivi Berg' });

const findCheckbox = (name) => screen.findByRole('checkbox', { name });

/** Opens the first of `places`, with a server that accepts every write. */
async function renderDetail(places, { friends = [marco, leila, paivi], isOnline = true } = {}) {
  const friendships = friends.map((user) => buildFriendship({ user }));
  const path = `/places/${places[0].id}`;
  const app = await renderApp({ path, signedIn: { places, friendships }, isOnline });
  for (const route of ['POST /places', 'POST /recommendations', 'DELETE /places/{id}/shares.*']) {
    app.services.network.stubRoute(route, () => ({ body: {} }));
  }
  return app;
}

async function openShareSheet(places, options?) {
  const app = await renderDetail(places, options);
  await app.user.press(await findButton('Share'));
  return app;
}

function expectRecommendations(services, expectedBodies) {
  return waitFor(() =>
    expect(listRequestBodies(services, 'POST /recommendations')).toMatchObject(expectedBodies),
  );
}

describe('the Share sheet', () => {
  const place = buildPlace();

  test('sends the message to each selected friend', async () => {
    const { services, user } = await openShareSheet([place]);
    await user.press(await findCheckbox(/^Marco/));
    await user.press(await findCheckbox(/^Leila/));
    await user.paste(screen.getByLabelText('Message'), ' Friday? ');
    await user.press(await findButton('Send (2)'));
    await expectRecommendations(services, [
      { placeId: place.id, toId: marco.id, message: 'Friday?' },
      { placeId: place.id, toId: leila.id, message: 'Friday?' },
    ]);
  });

  test('disables Send without a recipient', async () => {
    await openShareSheet([place]);
    expect(await findButton('Send')).toBeDisabled();
  });

  test('rejects a message of more than 280 characters', async () => {
    const { user } = await openShareSheet([place]);
    await user.press(await findCheckbox(/^Marco/));
    await user.paste(screen.getByLabelText('Message'), 'x'.repeat(281));
    expect(screen.getByText('Keep it to 280 characters.')).toBeOnTheScreen();
    expect(await findButton('Send')).toBeDisabled();
  });

  test('searches friends without accents', async () => {
    const otherFriends = Array.from({ length: SEARCHABLE_FRIEND_COUNT }, () => buildFriend());
    const { user } = await openShareSheet([place], { friends: [marco, paivi, ...otherFriends] });
    await user.paste(await screen.findByRole('searchbox', { name: 'Search friends' }), 'paivi');
    expect(await findCheckbox(/^Päivi/)).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /^Marco/ })).not.toBeOnTheScreen();
  });

  test('marks the friends who already have the place', async () => {
    await openShareSheet([
      buildPlace({ sharedWith: [leila.id] }),
      buildPlace({ ownerId: marco.id }),
    ]);
    expect(await findCheckbox('Leila Haddad, Can already see it')).toBeOnTheScreen();
    expect(await findCheckbox('Marco Rossi, Has saved it')).toBeOnTheScreen();
  });

  test('links to Friends when the viewer has none', async () => {
    const { user } = await openShareSheet([place], { friends: [] });
    await user.press(await findButton('Add a friend'));
    expect(await screen.findByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
  });

  test('queues offline, and sends when the connection returns', async () => {
    const { services, user } = await openShareSheet([place], { isOnline: false });
    await user.press(await findCheckbox(/^Marco/));
    await user.press(await findButton('Send'));
    expect(await screen.findByText('Sending to Marco once you’re back online')).toBeOnTheScreen();
    await act(async () => services.network.setOnline(true));
    await expectRecommendations(services, [{ toId: marco.id }]);
  });

  test('keeps the input when the device cannot store it', async () => {
    const { services, user } = await openShareSheet([place]);
    await user.press(await findCheckbox(/^Marco/));
    await user.paste(screen.getByLabelText('Message'), 'Friday?');
    services.keyValueStorage.isFull = true;
    await user.press(await findButton('Send'));
    expect(await screen.findByText(/^It wasn’t sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Friday?');
  });
});

describe("sharing a friend's place", () => {
  const friendPlace = buildPlace({ ownerId: marco.id, photoIds: [buildId()] });
  const ownCopy = buildPlace({
    name: 'Nova Trattoria',
    photoIds: [buildId(), buildId()],
    likeIns: [buildLikeIn({ note: 'Tiramisu' })],
  });

  test('explains the copy, and saves nothing before Send', async () => {
    const { services } = await openShareSheet([friendPlace]);
    expect(await screen.findByText(/saves your own copy.*without Marco’s/)).toBeOnTheScreen();
    expect(listWrites(services)).toEqual([]);
  });

  test('saves a copy and recommends that', async () => {
    const { services, user } = await openShareSheet([friendPlace]);
    await user.press(await findCheckbox(/^Leila/));
    await user.press(await findButton('Send'));
    await waitFor(() => expect(listRequestBodies(services, 'POST /places')).toHaveLength(1));
    const [copy] = listRequestBodies(services, 'POST /places');
    await expectRecommendations(services, [{ placeId: copy.id, toId: leila.id }]);
  });

  test('previews the existing copy', async () => {
    await openShareSheet([friendPlace, ownCopy]);
    expect(await screen.findByText('Nova Trattoria')).toBeOnTheScreen();
    expect(screen.getByText('With your 2 photos')).toBeOnTheScreen();
    expect(screen.getByText('Your note: “Tiramisu”')).toBeOnTheScreen();
  });

  test('reuses the existing copy', async () => {
    const { services, user } = await openShareSheet([friendPlace, ownCopy]);
    await user.press(await findCheckbox(/^Leila/));
    await user.press(await findButton('Send'));
    await expectRecommendations(services, [{ placeId: ownCopy.id }]);
    expect(listRequestBodies(services, 'POST /places')).toEqual([]);
  });
});

describe('the Shared with sheet', () => {
  const place = buildPlace({ sharedWith: [marco.id, leila.id] });

  test.each([
    ['Stop sharing with Leila Haddad', 'Stop sharing', `/shares/${leila.id}`],
    ['Make it private', 'Make private', '/shares'],
  ])('"%s" revokes access after confirmation', async (actionName, confirmName, expectedSuffix) => {
    const { services, user } = await renderDetail([place]);
    await user.press(await findButton(/^Leila and Marco/));
    await user.press(await findButton(actionName));
    expect(listWrites(services)).toEqual([]);
    await user.press(await findButton(new RegExp(`^${confirmName}$`)));
    await waitFor(() =>
      expect(listWrites(services)).toEqual([`DELETE /places/${place.id}${expectedSuffix}`]),
    );
  });
});
