import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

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
import { buildRefusal, listWrites } from '@test/requests';
import { startStore } from '@test/startStore';

const DAY_MS = 86_400_000;

const marco = buildFriend({ displayName: 'Marco Rossi', username: 'marco' });
const leila = buildFriend({ displayName: 'Leila Haddad', username: 'leila' });
const friendships = [marco, leila].map((user) => buildFriendship({ user }));

function buildNote({ id }, note, ageDays) {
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
  const likeIns = [buildNote(marco, 'Sit at the counter', 21), buildNote(leila, 'Book ahead', 2)];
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

  test('offers a note after a like-in, offline too', async () => {
    const { user } = await renderDetail([place], { isOnline: false });
    await user.press(screen.getByRole('checkbox', { name: /^Like Trattoria Nova/ }));
    await user.paste(await screen.findByLabelText('Your note'), 'Tiramisu');
    await user.press(await findButton('Save note'));
    expect(await findButton('You, Just now: Tiramisu')).toBeOnTheScreen();
    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  });

  test("edits the viewer's note from its bubble", async () => {
    const ownPlace = buildPlace({ likeIns: [buildLikeIn({ note: 'Tiramisu' })] });
    const { user } = await renderDetail([ownPlace]);
    await user.press(await findButton(/^You, .*: Tiramisu/));
    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Tiramisu');
  });
});

describe('a venue with several saves', () => {
  const ownPlace = buildPlace({ likeIns: [buildLikeIn({ note: 'Tiramisu' })] });
  const friendPlace = buildFriendPlace({
    name: 'Nova Trattoria',
    likeIns: [buildNote(marco, 'Sit at the counter', 1)],
    photoIds: [buildId()],
  });

  test('shows the notes and photos of the other saves', async () => {
    await renderDetail([ownPlace, friendPlace]);
    expect(queryButton(/^Marco, .*: Sit at the counter/)).toBeOnTheScreen();
    expect(queryButton('Photo 1 of 1, Marco’s photo')).toBeOnTheScreen();
  });

  test('opens another save', async () => {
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

  test('says so when the device has no dialer', async () => {
    const { user } = await renderDetail([buildPlace({ phone: '+358401234567' })]);
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for tel:'));
    await user.press(await findButton('Call'));
    expect(await screen.findByText('This device can’t make calls')).toBeOnTheScreen();
  });

  test('hides Call without a number', async () => {
    await renderDetail([buildPlace()]);
    expect(queryButton('Call')).not.toBeOnTheScreen();
  });

  test('opens the website', async () => {
    const { user } = await renderDetail([buildPlace({ website: 'https://example.com/menu' })]);
    await user.press(screen.getByRole('link', { name: 'example.com/menu' }));
    expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/menu');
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

  test("saves a private copy without the owner's note or custom category", async () => {
    const category = buildCategory({ ownerId: marco.id });
    const likeIns = [buildNote(marco, 'Sit at the counter', 1)];
    const place = buildFriendPlace({ categoryId: category.id, tags: ['pasta'], likeIns });
    const { services, user } = await renderDetail([place], {
      signedIn: { categories: [category] },
    });
    await user.press(await findButton('Save copy'));
    const fields = { name: place.name, categoryId: 'other', tags: ['pasta'], likeInNote: null };
    await expectRequest(services, { path: '/places', body: expect.objectContaining(fields) });
    await user.press(await findButton('Your copy'));
    expect(await screen.findByText(/· Private$/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  async function renderWithUpload(response) {
    const place = buildPlace();
    const services = createFakeServices({ signedIn: { places: [place] } });
    services.network.stub('PUT /places/{id}/photos/{photoId}', () => response);
    const store = await startStore(services);
    await store.addPhotos(place.id, ['file:///photo.jpg']);
    store.stop();
    return startApp(services, `/places/${place.id}`);
  }

  test('opens the viewer on the pressed photo', async () => {
    const { user } = await renderDetail([buildPlace({ photoIds: [buildId(), buildId()] })]);
    await user.press(await findButton('Photo 2 of 2'));
    expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test('counts the photo that a swipe reveals', async () => {
    await renderDetail([buildPlace({ photoIds: [buildId(), buildId()] })]);
    const { width } = Dimensions.get('window');
    await fireEvent.scroll(screen.getByLabelText('Photos'), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 2 * width, height: 0 },
        layoutMeasurement: { width, height: 0 },
      },
    });
    expect(screen.getByText('2 / 2', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows a queued photo', async () => {
    await renderWithUpload(buildRefusal(503, 'service_unavailable'));
    expect(await findButton('Photo 1 of 1, Waiting to upload')).toBeOnTheScreen();
  });

  test('retries a failed upload', async () => {
    const { services, user } = await renderWithUpload(buildRefusal(422, 'invalid_image'));
    await findButton('Photo 1 of 1, Upload failed');
    services.network.stub('PUT /places/{id}/photos/{photoId}', () => new Promise(() => {}));
    await user.press(await findButton('Try again'));
    expect(await findButton('Photo 1 of 1, Uploading 50%')).toBeOnTheScreen();
  });

  test('removes a failed upload', async () => {
    const { user } = await renderWithUpload(buildRefusal(422, 'invalid_image'));
    await user.press(await findButton('Remove'));
    await user.press(await findButton('Remove photo'));
    await waitFor(() => expect(queryButton(/^Photo 1/)).not.toBeOnTheScreen());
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
    services.network.stub('GET /places/versions', () => new Promise(() => {}));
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
