import { act, screen, waitFor } from '@testing-library/react-native';

import * as sharingSummary from '@/hooks/places/useSharingSummary';
import { writeMe } from '@/store/userData';
import { buildFriend, buildFriendship, buildLikeIn, buildPlace } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { renderApp, startApp } from '@test/renderApp';

const marco = buildFriend({ displayName: 'Marco Rossi' });
const leila = buildFriend({ displayName: 'Leila Haddad' });
const friendships = [marco, leila].map((user) => buildFriendship({ user }));

const bakery = buildPlace({
  name: 'Bäckerei Süß',
  categoryId: 'cafe',
  city: 'Berlin',
  countryCode: 'DE',
  lat: 52.52,
  lng: 13.4,
  updatedAt: '2025-06-02T12:00:00Z',
});
const bar = buildPlace({ name: 'Lamp Room', categoryId: 'bar', ownerId: leila.id, tags: ['jazz'] });
const trattoria = buildPlace({
  name: 'Trattoria Nova',
  ownerId: marco.id,
  likeIns: [buildLikeIn({ userId: marco.id }), buildLikeIn({ userId: leila.id })],
});

function renderPlaces(places = [bakery, bar, trattoria], isOnline = true) {
  return renderApp({ signedIn: { places, friendships }, isOnline });
}

/** Returns the style that positions the list cell around `element`. */
function getCellStyle(element) {
  return element.props.style?.top === undefined
    ? getCellStyle(element.parent)
    : element.props.style;
}

/** Returns the names on the cards in reading order, which a recycling list's tree does not follow. */
function getCardNames() {
  return screen
    .queryAllByRole('button', { name: /, (Private|Shared)/ })
    .sort(
      (a, b) =>
        getCellStyle(a).top - getCellStyle(b).top || getCellStyle(a).left - getCellStyle(b).left,
    )
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

function waitForCardNames(expectedNames) {
  return waitFor(() => expect(getCardNames()).toEqual(expectedNames));
}

/** Returns a signed-in device that has never completed a pull. */
function createDeviceWithoutCache(isOnline) {
  const services = createFakeServices({ signedIn: {}, isOnline });
  services.keyValueStorage.values.clear();
  void writeMe(services.keyValueStorage, services.serverData.me);
  services.network.interceptor = () => new Promise(() => {});
  return services;
}

describe('cards', () => {
  test('ranks places by like-in count, then by last edit', async () => {
    await renderPlaces();
    await waitForCardNames(['Trattoria Nova', 'Bäckerei Süß', 'Lamp Room']);
  });

  test.each([
    ['a private place', [bakery], 'Bäckerei Süß, Café, Berlin, Private'],
    [
      'a shared place',
      [buildPlace({ sharedWith: [marco.id, leila.id] })],
      'Trattoria Nova, Restaurant, Helsinki, Shared with 2 friends',
    ],
    ['a friend’s place', [trattoria], 'Trattoria Nova, Restaurant, Helsinki, Shared by Marco'],
    [
      'a venue that two friends saved',
      [trattoria, buildPlace({ ownerId: leila.id })],
      'Trattoria Nova, Restaurant, Helsinki, Shared by Marco + 1',
    ],
  ])('describes %s', async (_description, places, name) => {
    await renderPlaces(places);
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('marks an offline like-in as pending', async () => {
    const { user } = await renderPlaces([bar], false);
    await user.press(await screen.findByRole('checkbox', { name: 'Like Lamp Room, 1 like-in' }));
    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  });

  test('re-renders only the card that was liked', async () => {
    const { user } = await renderPlaces();
    const likeInButton = await screen.findByRole('checkbox', { name: /^Like Trattoria Nova/ });
    const renderSpy = jest.spyOn(sharingSummary, 'useSharingSummary');

    await user.press(likeInButton);
    await screen.findByRole('checkbox', { name: 'Like Trattoria Nova, 3 like-ins' });

    const renderedNames = new Set(renderSpy.mock.calls.map(([, place]) => place.name));
    renderSpy.mockRestore();
    expect([...renderedNames]).toEqual(['Trattoria Nova']);
  });

  test('mounts only the visible part of a long list', async () => {
    const places = Array.from({ length: 300 }, (_, index) =>
      buildPlace({ name: `Place ${index}` }),
    );
    await renderPlaces(places);
    expect(await screen.findByText('300 places')).toBeOnTheScreen();
    expect(getCardNames().length).toBeLessThan(30);
  });

  test('shows a newly shared place after a pull', async () => {
    const { services } = await renderPlaces([bakery]);
    services.serverData.places = [bakery, trattoria];
    await act(async () => services.enterForeground());
    await waitForCardNames(['Trattoria Nova', 'Bäckerei Süß']);
  });
});

describe('filters', () => {
  test.each([
    ['Mine', ['Bäckerei Süß']],
    ['Friends’', ['Trattoria Nova', 'Lamp Room']],
  ])('limits the list to %s', async (name, expectedNames) => {
    const { user } = await renderPlaces();
    await user.press(screen.getByRole('radio', { name }));
    await waitForCardNames(expectedNames);
  });

  test.each([
    ['backerei', 'Bäckerei Süß'],
    ['jazz', 'Lamp Room'],
  ])('finds a place by "%s"', async (query, expectedName) => {
    const { user } = await renderPlaces();
    await user.paste(screen.getByLabelText('Search names and tags'), query);
    await waitForCardNames([expectedName]);
  });

  test('widens a search that has no match in the current scope', async () => {
    const { user } = await renderPlaces();
    await user.press(screen.getByRole('radio', { name: 'Mine' }));
    await user.paste(screen.getByLabelText('Search names and tags'), 'jazz');
    await user.press(await screen.findByRole('button', { name: 'Search all places' }));
    await waitForCardNames(['Lamp Room']);
  });

  test.each([
    ['Category', ['Bar', 'Café', 'Restaurant']],
    ['City', ['Berlin', 'Helsinki']],
    ['Friend', ['Leila Haddad', 'Marco Rossi', 'Saved by you']],
  ])('groups by %s', async (mode, titles) => {
    const { user } = await renderPlaces();
    await user.press(screen.getByRole('checkbox', { name: `Group by ${mode}` }));
    for (const name of titles) {
      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  test('turns grouping off when the selected chip is pressed', async () => {
    const { user } = await renderPlaces();
    await user.press(screen.getByRole('checkbox', { name: 'Group by City' }));
    await user.press(screen.getByRole('checkbox', { name: 'Group by City', checked: true }));
    expect(await screen.findByRole('heading', { name: 'Most liked' })).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('offers Add when there are no places', async () => {
    await renderPlaces([]);
    expect(await screen.findByRole('heading', { name: 'No places yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  });

  test('explains an empty Friends’ list', async () => {
    const { user } = await renderPlaces([bakery]);
    await user.press(screen.getByRole('radio', { name: 'Friends’' }));
    expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
  });

  test('shows a banner while offline', async () => {
    await renderPlaces([bakery], false);
    expect(await screen.findByText(/^You’re offline/)).toBeOnTheScreen();
  });

  test('shows cached places while offline', async () => {
    await renderPlaces([bakery], false);
    await waitForCardNames(['Bäckerei Süß']);
  });

  test('shows skeletons during the first load', async () => {
    await startApp(createDeviceWithoutCache(true));
    expect(screen.getByRole('progressbar', { name: 'Loading places' })).toBeOnTheScreen();
  });

  test('offers a retry when the first load fails', async () => {
    await startApp(createDeviceWithoutCache(false));
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
