import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildCategory,
  buildFriend,
  buildFriendship,
  buildId,
  buildLikeIn,
  buildPlace,
  buildRecommendation,
} from '@test/factories';
import { createFakeLocation } from '@test/fakes/location';
import { createFakeServices } from '@test/fakes/services';
import { findButton } from '@test/interactions';
import { renderApp, startApp } from '@test/renderApp';
import { listWrites } from '@test/requests';

const DAY_MS = 86_400_000;

const marco = buildFriend({ displayName: 'Marco Rossi', username: 'marco' });
const leila = buildFriend({ displayName: 'Leila Haddad', username: 'leila' });
const friendships = [marco, leila].map((user) => buildFriendship({ user }));

function buildLikeInWithNote({ id }, note, ageDays) {
  const updatedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  return buildLikeIn({ userId: id, note, updatedAt });
}

function buildFriendPlace(overrides = {}) {
  return buildPlace({ ownerId: marco.id, ...overrides });
}

/** Opens the first of `places`. */
async function renderDetail(places, { signedIn = {}, ...options } = {}) {
  const path = `/places/${places[0].id}`;
  const app = await renderApp({ path, signedIn: { places, friendships, ...signedIn }, ...options });
  await screen.findByRole('heading', { name: places[0].name });
  return app;
}

const queryButton = (name) => screen.queryByRole('button', { name });

function expectRequest(services, request) {
  return waitFor(() =>
    expect(services.network.requests).toContainEqual(expect.objectContaining(request)),
  );
}

describe('people', () => {
  const likeIns = [
    buildLikeInWithNote(marco, 'Sit at the counter', 21),
    buildLikeInWithNote(leila, 'Book ahead', 2),
  ];
  const place = buildFriendPlace({ likeIns, likeInCount: 5 });

  test('lists the friends who like it, and the rest as a count', async () => {
    const { user } = await renderDetail([place]);
    await user.press(await findButton('Leila, Marco and 3 more like it, see who'));
    expect(await findButton('Marco Rossi, @marco')).toBeOnTheScreen();
    expect(screen.getByText('3 other people')).toBeOnTheScreen();
  });

  test('opens the profile of a listed friend', async () => {
    const { user } = await renderDetail([place]);
    await user.press(await findButton(/see who$/));
    await user.press(await findButton('Leila Haddad, @leila'));
    await findButton(/^Share places/);
    expect(screen.getByText('Leila Haddad')).toBeOnTheScreen();
  });

  test('shows notes newest first, with relative dates', async () => {
    await renderDetail([place]);
    const [first, second] = screen.getAllByRole('button', { name: / ago: / });
    expect(first).toHaveAccessibleName('Leila, 2 days ago: Book ahead');
    expect(second).toHaveAccessibleName('Marco, 3 weeks ago: Sit at the counter');
  });

  test('offers a note after a like-in, offline too', async () => {
    const { user } = await renderDetail([place], { isOnline: false });
    await user.press(screen.getByRole('checkbox', { name: /^Like Trattoria Nova/ }));
    await user.paste(await screen.findByLabelText('Your note'), 'Tiramisu');
    await user.press(await findButton('Save note'));
    expect(await findButton('You, Just now: Tiramisu')).toBeOnTheScreen();
    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  });

  test('opens the note sheet from the empty notes section', async () => {
    const { user } = await renderDetail([buildPlace()]);
    await user.press(await findButton(/No notes yet/));
    expect(await screen.findByLabelText('Your note')).toBeOnTheScreen();
  });

  test('titles the notes "Your note" when no friend has one', async () => {
    await renderDetail([buildPlace({ likeIns: [buildLikeIn({ note: 'Tiramisu' })] })]);
    expect(screen.getByRole('heading', { name: 'Your note' })).toBeOnTheScreen();
  });

  test("edits the viewer's note from its bubble", async () => {
    const ownPlace = buildPlace({ likeIns: [buildLikeIn({ note: 'Tiramisu' })] });
    const { user } = await renderDetail([ownPlace]);
    await user.press(await findButton(/^You, .*: Tiramisu/));
    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Tiramisu');
  });
});

describe('recommendations', () => {
  const place = buildFriendPlace();

  test('shows the message of each recommendation', async () => {
    const recommendations = [
      buildRecommendation({ sender: marco, placeId: place.id, message: 'Friday?' }),
      buildRecommendation({ sender: leila, placeId: place.id, message: 'So good' }),
    ];
    await renderDetail([place], { signedIn: { recommendations } });
    expect(screen.getByText('Marco recommended it to you')).toBeOnTheScreen();
    expect(screen.getByText('“Friday?”')).toBeOnTheScreen();
    expect(screen.getByText('“So good”')).toBeOnTheScreen();
  });

  test("marks the place's unread recommendations as read, and no others", async () => {
    const recommendations = [
      buildRecommendation({ sender: marco, placeId: place.id }),
      buildRecommendation({ sender: marco, placeId: place.id, read: true }),
      buildRecommendation({ sender: leila, placeId: buildId() }),
    ];
    const { services } = await renderDetail([place], { signedIn: { recommendations } });
    const body = { ids: [recommendations[0].id], read: true };
    await expectRequest(services, { method: 'PATCH', path: '/recommendations', body });
  });

  test('marks a recommendation as read when it arrives on the open place', async () => {
    const { services } = await renderDetail([place]);
    const recommendation = buildRecommendation({ sender: marco, placeId: place.id });
    services.serverData.recommendations = [recommendation];
    await act(async () => services.enterForeground());
    const body = { ids: [recommendation.id], read: true };
    await expectRequest(services, { method: 'PATCH', path: '/recommendations', body });
  });
});

describe('a venue with several places', () => {
  const ownPlace = buildPlace({ likeIns: [buildLikeIn({ note: 'Tiramisu' })] });
  const friendPlace = buildFriendPlace({
    name: 'Nova Trattoria',
    likeIns: [buildLikeInWithNote(marco, 'Sit at the counter', 1)],
    photoIds: [buildId()],
  });

  test('shows the notes and photos of the other places', async () => {
    await renderDetail([ownPlace, friendPlace]);
    expect(queryButton(/^Marco, .*: Sit at the counter/)).toBeOnTheScreen();
    expect(queryButton('Photo 1 of 1, Marco’s photo')).toBeOnTheScreen();
  });

  test("uses another place's phone number when the displayed place has none", async () => {
    const { user } = await renderDetail([ownPlace, { ...friendPlace, phone: '+358401234567' }]);
    await user.press(await findButton('Call'));
    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+358401234567');
  });

  test("credits another place's website to its owner", async () => {
    await renderDetail([ownPlace, { ...friendPlace, website: 'https://example.com/menu' }]);
    const name = 'example.com/menu, Added by Marco';
    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
  });

  test('opens another place', async () => {
    const { user } = await renderDetail([ownPlace, friendPlace]);
    await user.press(await findButton('Marco Rossi, Saved as Nova Trattoria'));
    expect(await screen.findByRole('heading', { name: 'Nova Trattoria' })).toBeOnTheScreen();
  });

  test('adds a missing like-in only when asked', async () => {
    const { services, user } = await renderDetail([ownPlace, friendPlace]);
    expect(listWrites(services)).toEqual([]);
    await user.press(await findButton('Add your like-in for Marco'));
    const path = `/places/${friendPlace.id}/like-in`;
    await expectRequest(services, { method: 'PUT', path, body: { note: 'Tiramisu' } });
    expect(queryButton(/^Add your like-in/)).not.toBeOnTheScreen();
  });
});

describe('actions and details', () => {
  test('opens the dialer with the number', async () => {
    const { user } = await renderDetail([buildPlace({ phone: '+358401234567' })]);
    await user.press(await findButton('Call'));
    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+358401234567');
  });

  test('reports a device without a dialer', async () => {
    const { user } = await renderDetail([buildPlace({ phone: '+358401234567' })]);
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for tel:'));
    await user.press(await findButton('Call'));
    expect(await screen.findByText('This device can’t make calls')).toBeOnTheScreen();
  });

  test('hides Call without a number', async () => {
    await renderDetail([buildPlace()]);
    expect(queryButton('Call')).not.toBeOnTheScreen();
  });

  test('opens the full URL of an abbreviated website', async () => {
    const website = 'https://www.example.com/menu/?ref=card';
    const { user } = await renderDetail([buildPlace({ website })]);
    await user.press(screen.getByRole('link', { name: 'example.com/menu' }));
    expect(Linking.openURL).toHaveBeenLastCalledWith(website);
  });

  test.each([
    ['Directions', 'Open in device maps'],
    ['Edit', 'Save changes'],
  ])('navigates from %s', async (actionName, expectedButtonName) => {
    const { user } = await renderDetail([buildPlace()]);
    await user.press(await findButton(actionName));
    expect(await findButton(expectedButtonName)).toBeOnTheScreen();
  });

  test("shows the owner's private notes", async () => {
    await renderDetail([buildPlace({ notes: 'Door code 1234' })]);
    expect(screen.getByText('Door code 1234')).toBeOnTheScreen();
  });

  test("offers no owner's controls on a friend's place", async () => {
    await renderDetail([buildFriendPlace()]);
    expect(queryButton('Edit')).not.toBeOnTheScreen();
    expect(screen.queryByText('Who can see it')).not.toBeOnTheScreen();
  });

  test('shows the distance when the position is known', async () => {
    const location = createFakeLocation({ position: { lat: 60.1, lng: 24.9384 } });
    await renderDetail([buildFriendPlace()], { location });
    const subtitle = /^Restaurant · Helsinki · (7\.8 km|4\.8 mi) · Shared by Marco$/;
    expect(await screen.findByText(subtitle)).toBeOnTheScreen();
  });

  test('replaces a distance under 20 m with "You’re here"', async () => {
    const place = buildFriendPlace();
    await renderDetail([place], { location: createFakeLocation({ position: place }) });
    expect(await screen.findByText(/· You’re here ·/)).toBeOnTheScreen();
  });

  test("saves a copy without the owner's note or custom category", async () => {
    const category = buildCategory({ ownerId: marco.id });
    const likeIns = [buildLikeInWithNote(marco, 'Sit at the counter', 1)];
    const place = buildFriendPlace({ categoryId: category.id, tags: ['pasta'], likeIns });
    const { services, user } = await renderDetail([place], {
      signedIn: { categories: [category] },
    });
    await user.press(await findButton('Save copy'));
    const fields = { name: place.name, categoryId: 'other', tags: ['pasta'], likeInNote: null };
    await expectRequest(services, { path: '/places', body: expect.objectContaining(fields) });
  });

  test('links to the saved copy', async () => {
    const { user } = await renderDetail([buildFriendPlace()], { isOnline: false });
    await user.press(await findButton('Save copy'));
    await user.press(await findButton('Your copy'));
    expect(await screen.findByText(/· Private$/)).toBeOnTheScreen();
  });
});

describe('a place that is not in the cache', () => {
  test('replaces an open place with "No longer shared"', async () => {
    const { services } = await renderDetail([buildFriendPlace()]);
    services.serverData.places = [];
    await act(async () => services.enterForeground());
    expect(await screen.findByRole('heading', { name: 'No longer shared' })).toBeOnTheScreen();
  });

  test('shows a skeleton while a linked place loads', async () => {
    const services = createFakeServices({ signedIn: {} });
    services.network.stubRoute('GET /places/versions', () => new Promise(() => {}));
    await startApp(services, `/places/${buildId()}`);
    expect(await screen.findByRole('progressbar', { name: 'Loading the place' })).toBeOnTheScreen();
  });

  test('loads a linked place after a failed attempt', async () => {
    const place = buildPlace();
    const services = createFakeServices({ signedIn: {}, isOnline: false });
    const { user } = await startApp(services, `/places/${place.id}`);
    await screen.findByText('Needs a connection');
    services.serverData.places = [place];
    services.network.isOnline = true;
    await user.press(await findButton('Try again'));
    expect(await screen.findByRole('heading', { name: place.name })).toBeOnTheScreen();
  });
});
