import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import { ApiError } from '@/api/errors';
import {
  buildFriend,
  buildFriendship,
  buildLikeIn,
  buildPlace,
  buildRecommendation,
  VIEWER_ID,
} from '@test/factories';
import { createFakeGeo, LISBON, PROVIDER_PLACE } from '@test/fakes/geo';
import { createFakeLocation, HELSINKI } from '@test/fakes/location';
import { findButton } from '@test/interactions';
import { renderApp, startApp } from '@test/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const marco = buildFriend({ displayName: 'Marco Rossi' });
const leila = buildFriend({ displayName: 'Leila Haddad' });
const friendships = [marco, leila].map((user) => buildFriendship({ user }));

const createLikeIn = (user, note = null) => buildLikeIn({ userId: user.id, note });
const getPositionAt = (meters) => ({ ...HELSINKI, lat: HELSINKI.lat + meters / 111_195 });

const nova = buildPlace({
  ...getPositionAt(800),
  name: 'Nova',
  ownerId: marco.id,
  likeIns: [createLikeIn(marco, 'Get the cacio e pepe'), createLikeIn(leila)],
});
const crane = buildPlace({
  ...getPositionAt(600),
  name: 'Crane',
  categoryId: 'cafe',
  ownerId: leila.id,
  likeIns: [createLikeIn(leila, 'Sunny terrace')],
});

function renderNearby({ places = [nova, crane], signedIn, ...options } = {}) {
  return renderApp({ path: '/nearby', signedIn: { places, friendships, ...signedIn }, ...options });
}

const findLikeInButton = (name) =>
  screen.findByRole('checkbox', { name: new RegExp(`^Like ${name}`) });
const listPickNames = () =>
  screen
    .queryAllByRole('button', { name: /, number \d/ })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(',')[0]);
const waitForPicks = (names) => waitFor(() => expect(listPickNames().sort()).toEqual(names));

describe('sections', () => {
  test('a pick shows its rank, distance, friends and a note', async () => {
    await renderNearby();
    expect(await findButton(/^Nova, number 1, Restaurant, .+ like it/)).toHaveTextContent(
      /Restaurant · .+(Marco, Leila|Leila, Marco).+Get the cacio e pepe” Marco/,
    );
  });

  test("a recommended pick quotes the recommender's note before a newer one", async () => {
    const likeIns = [
      buildLikeIn({ userId: marco.id, note: 'Cacio e pepe', createdAt: '2020-01-01T12:00:00Z' }),
      buildLikeIn({ userId: leila.id, note: 'Small room', createdAt: '2021-01-01T12:00:00Z' }),
    ];
    const recommendations = [buildRecommendation({ placeId: nova.id, sender: marco })];
    await renderNearby({ places: [{ ...nova, likeIns }], signedIn: { recommendations } });
    expect(await findButton(/^Nova/)).toHaveTextContent(/Cacio e pepe/);
  });

  test('a recommended pick says so', async () => {
    const recommendations = [buildRecommendation({ placeId: nova.id, sender: marco })];
    await renderNearby({ signedIn: { recommendations } });
    expect(await findButton(/^Nova/)).toHaveTextContent(/Recommended by Marco/);
  });

  test('a place that no friend likes is under Your places', async () => {
    await renderNearby({ places: [buildPlace({ ...HELSINKI, name: 'Hideout' })] });
    expect(await findButton(/^Hideout, Restaurant/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Your places' })).toBeOnTheScreen();
  });

  test('More nearby leaves out a venue that is listed above', async () => {
    const results = [PROVIDER_PLACE, { ...PROVIDER_PLACE, name: 'Osteria', providerRef: 'nova' }];
    await renderNearby({
      places: [{ ...nova, providerRef: 'nova' }],
      geo: createFakeGeo({ searchPlaces: async () => ({ hasCoverage: true, results }) }),
    });
    await findButton(/^Corner Bakery/);
    expect(screen.queryByRole('button', { name: /^Osteria/ })).toBeNull();
  });
});

describe('filters', () => {
  test('a query in a note shows that note with the word marked', async () => {
    const { user } = await renderNearby();
    await user.paste(await screen.findByRole('searchbox', { name: 'Search nearby' }), 'TERRACE');
    await waitForPicks(['Crane']);
    expect(screen.getByText('terrace')).toHaveStyle({ backgroundColor: '#FFE08A' });
  });

  test('a category narrows the picks and the provider search', async () => {
    const searchPlaces = jest.fn(createFakeGeo().searchPlaces);
    const { user } = await renderNearby({ geo: createFakeGeo({ searchPlaces }) });
    await user.press(await screen.findByRole('checkbox', { name: 'Café' }));
    await waitForPicks(['Crane']);
    expect(searchPlaces).toHaveBeenLastCalledWith(expect.objectContaining({ categoryId: 'cafe' }));
  });

  test("a friend's taste keeps only their picks", async () => {
    const { user } = await renderNearby();
    await user.press(await findButton('Whose taste: All friends'));
    await user.press(await screen.findByRole('checkbox', { name: 'Marco Rossi, 1 pick here' }));
    await user.press(await findButton('Done'));
    await waitForPicks(['Nova']);
    expect(screen.queryByRole('heading', { name: 'More nearby' })).toBeNull();
  });

  test('Clear filters restores the picks', async () => {
    const { user } = await renderNearby();
    await user.press(await screen.findByRole('checkbox', { name: 'Hotel' }));
    await user.press(await findButton('Clear filters'));
    await waitForPicks(['Crane', 'Nova']);
  });

  test('without picks in range, one tap widens the radius', async () => {
    const { user } = await renderNearby({ places: [{ ...nova, ...getPositionAt(3000) }] });
    expect(await screen.findByText('Your friends have 1 pick within 5 km.')).toBeOnTheScreen();
    await user.press(await findButton('Widen to 5 km'));
    await waitForPicks(['Nova']);
  });

  test('the radius is remembered after a restart', async () => {
    const { user, services, unmount } = await renderNearby();
    await user.press(await screen.findByRole('radio', { name: '2 km' }));
    await unmount();
    await startApp(services, '/nearby');
    expect(await screen.findByRole('radio', { name: '2 km' })).toBeChecked();
  });
});

describe('area', () => {
  test('without location access, a city with picks lists all of them', async () => {
    const { user } = await renderNearby({
      places: [nova, { ...crane, ...getPositionAt(12_000) }],
      location: createFakeLocation({ permission: 'denied' }),
    });
    await user.press(await findButton('Helsinki, 2 picks'));
    await waitForPicks(['Crane', 'Nova']);
  });

  test('granting location access shows the picks', async () => {
    const location = createFakeLocation({ permission: 'undetermined' });
    const { user } = await renderNearby({ location });
    await user.press(await findButton('Use my location'));
    await waitForPicks(['Crane', 'Nova']);
  });

  test('blocked location access leads to Settings', async () => {
    const { user } = await renderNearby({
      location: createFakeLocation({ permission: 'blocked' }),
    });
    await user.press(await findButton('Open Settings'));
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a failed position fix is reported', async () => {
    await renderNearby({ location: createFakeLocation({ position: null }) });
    expect(await screen.findByRole('heading', { name: 'Couldn’t find you' })).toBeOnTheScreen();
  });

  test('a city from the search moves the provider search there', async () => {
    const searchPlaces = jest.fn(createFakeGeo().searchPlaces);
    const { user } = await renderNearby({ geo: createFakeGeo({ searchPlaces }) });
    await user.press(await findButton('Change area: Around you · Helsinki'));
    await user.paste(await screen.findByRole('searchbox', { name: 'Search cities' }), 'lisboa');
    await user.press(await findButton(/^Lisbon/));
    await findButton('Change area: Lisbon');
    expect(searchPlaces).toHaveBeenLastCalledWith(expect.objectContaining({ lat: LISBON.lat }));
  });
});

describe('states', () => {
  test('offline, the cached picks stay below "Needs a connection"', async () => {
    await renderNearby({ isOnline: false });
    expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
    await waitForPicks(['Crane', 'Nova']);
  });

  test('the provider search resumes with the connection', async () => {
    const { services } = await renderNearby({ isOnline: false });
    await screen.findByText('Needs a connection');
    await act(() => services.network.setOnline(true));
    expect(await findButton(/^Corner Bakery/)).toBeOnTheScreen();
  });

  test("without friends, the provider's results follow a way to add one", async () => {
    await renderNearby({ places: [], signedIn: { friendships: [] } });
    expect(await findButton('Add a friend')).toBeOnTheScreen();
    expect(await findButton(/^Corner Bakery/)).toBeOnTheScreen();
  });

  test('an area without place data says so', async () => {
    const searchPlaces = async () => ({ hasCoverage: false, results: [] });
    await renderNearby({ geo: createFakeGeo({ searchPlaces }) });
    expect(await screen.findByText('No place data here')).toBeOnTheScreen();
  });

  test('a failed provider search can be retried', async () => {
    const searchPlaces = jest
      .fn(createFakeGeo().searchPlaces)
      .mockRejectedValueOnce(new ApiError(500, 'internal_error', 'Search failed'));
    const { user } = await renderNearby({ geo: createFakeGeo({ searchPlaces }) });
    await user.press(await findButton('Try again'));
    expect(await findButton(/^Corner Bakery/)).toBeOnTheScreen();
  });
});

describe('like-ins', () => {
  const viewer = { id: VIEWER_ID };
  const secondNova = buildPlace({ ...getPositionAt(810), name: 'nova', ownerId: leila.id });

  /** Accepts like-in writes, and returns them as they arrive. */
  function recordLikeInRequests({ network }) {
    const requests = [];
    for (const method of ['PUT', 'DELETE']) {
      network.stub(`${method} /places/{id}/like-in`, ({ path, body }) => {
        requests.push({ method, placeId: path.split('/')[2], note: body?.note });
        return { status: 409, body: { code: 'already_applied', detail: 'Recorded by the test' } };
      });
    }
    return requests;
  }

  async function openNoteSheet(user) {
    await user.press(await findLikeInButton('Nova'));
    await user.press(await findButton('Add note'));
    return screen.findByLabelText('Your note');
  }

  test('one tap likes in at once, offline too', async () => {
    const { user } = await renderNearby({ isOnline: false });
    await user.press(await findLikeInButton('Nova, 2'));
    expect(await findLikeInButton('Nova, 3')).toBeChecked();
    expect(await findButton(/^Nova/)).toHaveTextContent(/Pending sync/);
  });

  test('a like-in gives haptic feedback', async () => {
    const { user } = await renderNearby();
    jest.mocked(impactAsync).mockClear();

    await user.press(await findLikeInButton('Nova'));

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('a note is saved on every place of the venue', async () => {
    const { user, services } = await renderNearby({ places: [nova, secondNova] });
    const requests = recordLikeInRequests(services);
    await user.paste(await openNoteSheet(user), ' Book ahead ');
    await user.press(await findButton('Save note'));
    await waitFor(() =>
      expect(
        requests.filter(({ note }) => note === 'Book ahead').map(({ placeId }) => placeId),
      ).toEqual([nova.id, secondNova.id]),
    );
  });

  test('"Not now" asks before it discards a typed note', async () => {
    const { user } = await renderNearby({ isOnline: false });
    await user.paste(await openNoteSheet(user), 'Book ahead');

    await user.press(await findButton('Not now'));

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a note holds 280 code points and no more', async () => {
    const { user } = await renderNearby({ isOnline: false });
    const input = await openNoteSheet(user);
    await fireEvent.changeText(input, '🍕'.repeat(280));
    expect(await findButton('Save note')).toBeEnabled();
    await fireEvent.changeText(input, '🍕'.repeat(281));
    expect(await findButton('Save note')).toBeDisabled();
  });

  test("Undo restores a private like-in without adding one to the friend's place", async () => {
    const ownNova = buildPlace({
      ...getPositionAt(800),
      name: 'Nova',
      likeIns: [createLikeIn(viewer, 'Tiramisu')],
    });
    const { user, services } = await renderNearby({ places: [nova, ownNova] });
    const requests = recordLikeInRequests(services);
    await user.press(await findLikeInButton('Nova'));
    await user.press(await findButton('Undo'));
    await waitFor(() =>
      expect(requests.filter(({ method }) => method === 'PUT')).toEqual([
        { method: 'PUT', placeId: ownNova.id, note: 'Tiramisu' },
      ]),
    );
  });
});
