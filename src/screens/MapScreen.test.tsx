import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform, StyleSheet } from 'react-native';

import { getDistanceMeters } from '@/domain/distance';
import { getRegionAround, isInRegion } from '@/domain/mapRegions';
import { buildFriendship, buildLikeIn, buildPlace } from '@test/factories';
import { createFakeLocation, HELSINKI } from '@test/fakes/location';
import { openTab } from '@test/interactions';
import { getVisibleRegion, moveMap, pressMap } from '@test/mapEvents';
import { renderApp, startApp } from '@test/renderApp';

const MAP_LABEL = 'Map of places';
const BERLIN = { lat: 52.52, lng: 13.405 };

const friendship = buildFriendship();
const friendId = friendship.user.id;
const ownCafe = buildPlace({ name: 'Little Crane', categoryId: 'cafe', lat: 60.171, lng: 24.94 });
const friendRestaurant = buildPlace({
  name: 'Trattoria Nova',
  ownerId: friendId,
  lat: 60.168,
  lng: 24.949,
  tags: ['pasta'],
  likeInCount: 5,
  likeIns: [buildLikeIn({ userId: friendId, note: 'Sit at the counter.' })],
});

async function renderMap(places = [ownCafe, friendRestaurant], options = {}) {
  const signedIn = { places, friendships: [friendship] };
  const app = await renderApp({ path: '/map', signedIn, ...options });
  await screen.findByLabelText(MAP_LABEL);
  return app;
}

const matchPin = (name) => ({ name: new RegExp(`^${name}, .* pin,`) });
const findPin = (name) => screen.findByRole('button', matchPin(name));
const queryPin = (name) => screen.queryByRole('button', matchPin(name));
const findCluster = (count) => screen.findByRole('button', { name: `Group of ${count} places` });
const getDistanceFromCenter = (position) =>
  getDistanceMeters(getVisibleRegion(MAP_LABEL), position);

describe('pins', () => {
  test('a pin names its owner and its like-in count', async () => {
    await renderMap();

    expect(await findPin('Little Crane')).toHaveAccessibleName('Little Crane, your pin, 1 like-in');
    expect(await findPin('Trattoria Nova')).toHaveAccessibleName(
      'Trattoria Nova, a friend’s pin, 5 like-ins',
    );
  });

  test('two saves of one venue have one pin', async () => {
    const { name, categoryId, lat, lng } = ownCafe;
    await renderMap([ownCafe, buildPlace({ name, categoryId, lat, lng, ownerId: friendId })]);

    expect(await findPin('Little Crane')).toHaveAccessibleName(/2 like-ins$/);
  });

  test('more like-ins make a larger pin', async () => {
    await renderMap();
    const findHeight = async (name) =>
      StyleSheet.flatten((await findPin(name)).children[0].props.style).height;

    expect(await findHeight('Trattoria Nova')).toBeGreaterThan(await findHeight('Little Crane'));
  });

  test('only the markers around the viewport are rendered for 5,000 places', async () => {
    const places = Array.from({ length: 5000 }, (_, index) =>
      buildPlace({
        name: `Place ${index}`,
        lat: 60.1 + Math.floor(index / 70) * 0.002,
        lng: 24.8 + (index % 70) * 0.004,
      }),
    );
    await renderMap(places);
    await moveMap(getRegionAround(HELSINKI, 500), MAP_LABEL);

    const markers = await screen.findAllByLabelText(/ pin,|^Group of/);
    expect(markers.length).toBeLessThan(100);
  });
});

describe('clusters', () => {
  test('zooming out merges pins into a cluster', async () => {
    await renderMap();
    await findPin('Little Crane');

    await moveMap(getRegionAround(HELSINKI, 50_000), MAP_LABEL);

    expect(await findCluster(2)).toBeOnTheScreen();
  });

  test('pressing a cluster zooms in to its pins', async () => {
    const { user } = await renderMap();
    await findPin('Little Crane');
    await moveMap(getRegionAround(HELSINKI, 50_000), MAP_LABEL);

    await user.press(await findCluster(2));

    expect(await findPin('Little Crane')).toBeOnTheScreen();
    expect(await findPin('Trattoria Nova')).toBeOnTheScreen();
  });

  test('venues at one position each get a page of the preview', async () => {
    const places = ['Soup Stall', 'Fish Counter'].map((name) => buildPlace({ name, ...HELSINKI }));
    const { user } = await renderMap(places);

    await user.press(await findCluster(2));
    await user.press(screen.getByRole('button', { name: 'Next place' }));

    expect(screen.getByText('2 of 2 here')).toBeOnTheScreen();
    expect(screen.getByText('Soup Stall')).toBeOnTheScreen();
    expect(screen.getByText('Fish Counter')).toBeOnTheScreen();
  });
});

describe('preview', () => {
  const queryPreview = () => screen.queryByLabelText('Preview');

  async function openPreview() {
    const app = await renderMap();
    await app.user.press(await findPin('Trattoria Nova'));
    await screen.findByLabelText('Preview');
    return app;
  }

  test('it quotes a friend’s note', async () => {
    await openPreview();

    expect(screen.getByText(/Sit at the counter\./)).toBeOnTheScreen();
  });

  test('it opens Place Detail', async () => {
    const { user } = await openPreview();

    await user.press(screen.getByRole('button', { name: /^Trattoria Nova, Restaurant/ }));

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  test('a like-in updates the pin’s count', async () => {
    const { user } = await openPreview();

    await user.press(screen.getByLabelText(/^Like/));

    await waitFor(() => expect(screen.getByLabelText(/pin, 6 like-ins$/)).toBeTruthy());
  });

  test('pressing the map closes it', async () => {
    await openPreview();

    await pressMap(HELSINKI, MAP_LABEL);

    expect(queryPreview()).toBeNull();
  });

  test('it closes when a filter hides its venue', async () => {
    const { user } = await openPreview();

    await user.press(screen.getByRole('radio', { name: 'Mine' }));

    expect(queryPreview()).toBeNull();
  });

  test('a hardware back press closes it on Android only', async () => {
    await openPreview();

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(queryPreview() === null).toBe(Platform.OS === 'android');
  });
});

describe('filters', () => {
  test('Friends’ hides the viewer’s own pins', async () => {
    const { user } = await renderMap();
    await findPin('Little Crane');

    await user.press(screen.getByRole('radio', { name: 'Friends’' }));

    expect(await findPin('Trattoria Nova')).toBeOnTheScreen();
    expect(queryPin('Little Crane')).toBeNull();
  });

  async function searchInPlaces(query) {
    await openTab('Places');
    await fireEvent.changeText(await screen.findByRole('searchbox'), query);
    await openTab('Map');
  }

  test('the search of Places applies to the pins', async () => {
    await renderMap();

    await searchInPlaces('pasta');

    expect(await findPin('Trattoria Nova')).toBeOnTheScreen();
    expect(queryPin('Little Crane')).toBeNull();
  });

  test('a search without matches can be cleared', async () => {
    const { user } = await renderMap();
    await searchInPlaces('sushi');

    await user.press(await screen.findByRole('button', { name: 'Clear search' }));

    expect(await findPin('Little Crane')).toBeOnTheScreen();
  });

  test('an account without places is offered Add', async () => {
    await renderMap([]);

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  });
});

describe('camera', () => {
  const createBlockedLocation = () => createFakeLocation({ permission: 'blocked' });

  test('it opens on the viewer', async () => {
    await renderMap(undefined, { location: createFakeLocation({ position: BERLIN }) });

    await waitFor(() => expect(getDistanceFromCenter(BERLIN)).toBeLessThan(1));
  });

  test('without permission it opens on the pins the first time', async () => {
    await renderMap(undefined, { location: createBlockedLocation() });

    await waitFor(() => expect(getDistanceFromCenter(ownCafe)).toBeLessThan(500));
  });

  test('without permission it opens on the last viewed area after a restart', async () => {
    const { services, unmount } = await renderMap(undefined, { location: createBlockedLocation() });
    await findPin('Little Crane');
    await moveMap(getRegionAround(BERLIN, 2000), MAP_LABEL);
    await unmount();

    await startApp(services, '/map');

    await screen.findByLabelText(MAP_LABEL);
    expect(getDistanceFromCenter(BERLIN)).toBeLessThan(1);
  });

  test('the stored area does not reveal the viewer’s position', async () => {
    const { services, unmount } = await renderMap();
    await findPin('Little Crane');
    await moveMap(getRegionAround(HELSINKI, 300), MAP_LABEL);
    await unmount();

    await startApp({ ...services, location: createBlockedLocation() }, '/map');

    await screen.findByLabelText(MAP_LABEL);
    expect(isInRegion(HELSINKI, getVisibleRegion(MAP_LABEL))).toBe(true);
    expect(getDistanceFromCenter(HELSINKI)).toBeGreaterThan(100);
  });

  test('a late position does not move a map that the user has panned', async () => {
    let resolvePosition;
    const positionPromise = new Promise((resolve) => (resolvePosition = resolve));
    const location = { ...createFakeLocation(), getPosition: () => positionPromise };
    await renderMap(undefined, { location });
    await findPin('Little Crane');
    await moveMap(getRegionAround(BERLIN, 2000), MAP_LABEL);

    await act(async () => resolvePosition(HELSINKI));

    expect(getDistanceFromCenter(BERLIN)).toBeLessThan(1);
  });

  test('“Show nearest places” brings pins into view', async () => {
    const location = createFakeLocation({ position: BERLIN });
    const { user } = await renderMap(undefined, { location });

    await user.press(await screen.findByRole('button', { name: 'Show nearest places' }));

    expect(await findPin('Little Crane')).toBeOnTheScreen();
  });

  test('“Locate me” asks for permission and centres on the viewer', async () => {
    const location = createFakeLocation({ permission: 'undetermined', position: BERLIN });
    const { user } = await renderMap(undefined, { location });

    await user.press(screen.getByRole('button', { name: 'Locate me' }));

    await waitFor(() => expect(getDistanceFromCenter(BERLIN)).toBeLessThan(1));
  });

  test('“Locate me” leads to Settings when location is blocked', async () => {
    const { user } = await renderMap(undefined, { location: createBlockedLocation() });

    await user.press(screen.getByRole('button', { name: 'Locate me' }));
    await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('“Locate me” reports a position that cannot be read', async () => {
    const { user } = await renderMap(undefined, {
      location: createFakeLocation({ position: null }),
    });

    await user.press(screen.getByRole('button', { name: 'Locate me' }));

    expect(await screen.findByText('Couldn’t find where you are')).toBeOnTheScreen();
  });
});
