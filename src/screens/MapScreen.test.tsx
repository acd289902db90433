import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getRegionAround } from '@/domain/mapRegions';
import { buildPlace } from '@test/factories';
import { HELSINKI } from '@test/fakes/location';
import { openTab } from '@test/interactions';
import { moveMap } from '@test/mapEvents';
import { findPin, friendId, MAP_LABEL, ownCafe, queryPin, renderMap } from '@test/mapScreen';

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
  const ownShop = buildPlace({ name: 'Paper Shop', lat: 60.168, lng: 24.949 });
  const findCluster = () => screen.findByRole('button', { name: 'Group of 2 places' });
  const zoomOut = () => moveMap(getRegionAround(HELSINKI, 50_000), MAP_LABEL);

  async function renderZoomedOutMap(places?) {
    const app = await renderMap(places);
    await findPin('Little Crane');
    await zoomOut();
    return app;
  }

  test('zooming out merges pins into a cluster', async () => {
    await renderZoomedOutMap([ownCafe, ownShop]);

    expect(await findCluster()).toBeOnTheScreen();
  });

  test('pressing a cluster zooms in to its pins', async () => {
    const { user } = await renderZoomedOutMap([ownCafe, ownShop]);

    await user.press(await findCluster());

    expect(await findPin('Little Crane')).toBeOnTheScreen();
    expect(await findPin('Paper Shop')).toBeOnTheScreen();
  });

  test('a cluster shows its most liked pin', async () => {
    await renderZoomedOutMap();

    expect(await findPin('Trattoria Nova')).toHaveAccessibleName(/5 like-ins, and 1 more place$/);
  });

  test('pressing the pin of a cluster previews that place', async () => {
    const { user } = await renderZoomedOutMap();

    await user.press(await findPin('Trattoria Nova'));

    expect(screen.getByText('Trattoria Nova')).toBeOnTheScreen();
  });

  test('the selected pin stays visible in a cluster with a more liked pin', async () => {
    const { user } = await renderMap();
    await user.press(await findPin('Little Crane'));

    await zoomOut();

    expect(await findPin('Little Crane')).toHaveAccessibleName(/and 1 more place$/);
  });

  test('venues at one position each get a page of the preview', async () => {
    const places = ['Soup Stall', 'Fish Counter'].map((name) => buildPlace({ name, ...HELSINKI }));
    const { user } = await renderMap(places);

    await user.press(await findCluster());
    await user.press(screen.getByRole('button', { name: 'Next place' }));

    expect(screen.getByText('2 of 2 here')).toBeOnTheScreen();
    expect(screen.getByText('Soup Stall')).toBeOnTheScreen();
    expect(screen.getByText('Fish Counter')).toBeOnTheScreen();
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
