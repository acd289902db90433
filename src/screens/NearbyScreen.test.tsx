import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { buildLikeIn, buildPlace, buildRecommendation } from '@test/factories';
import { createFakeGeo, PROVIDER_PLACE } from '@test/fakes/geo';
import { HELSINKI } from '@test/fakes/location';
import { createFakeServices } from '@test/fakes/services';
import { findButton } from '@test/interactions';
import { leila, marco, nova, renderNearby, waitForPicks } from '@test/nearby';
import { startApp } from '@test/renderApp';

describe('sections', () => {
  test('a pick shows its rank, distance, friends and a note', async () => {
    await renderNearby();
    const pick = await findButton(/^Nova, number 1/);
    expect(pick).toHaveTextContent(/Restaurant · (800 m|0\.5 mi)/);
    expect(pick).toHaveTextContent(/Marco, Leila/);
    expect(pick).toHaveTextContent(/“Get the cacio e pepe” Marco/);
  });

  test("a recommended pick quotes the recommender's note before a newer one", async () => {
    const likeIns = [
      buildLikeIn({ userId: marco.id, note: 'Cacio e pepe', updatedAt: '2020-01-01T12:00:00Z' }),
      buildLikeIn({ userId: leila.id, note: 'Small room', updatedAt: '2021-01-01T12:00:00Z' }),
    ];
    const recommendations = [buildRecommendation({ placeId: nova.id, sender: marco })];
    await renderNearby({ places: [{ ...nova, likeIns }], signedIn: { recommendations } });
    expect(await findButton(/^Nova/)).toHaveTextContent(/Cacio e pepe/);
  });

  test('a recommended pick names its sender', async () => {
    const recommendations = [buildRecommendation({ placeId: nova.id, sender: marco })];
    await renderNearby({ signedIn: { recommendations } });
    expect(await findButton(/^Nova/)).toHaveTextContent(/Recommended by Marco/);
  });

  test('a place that no friend likes is under Your places', async () => {
    await renderNearby({ places: [buildPlace({ ...HELSINKI, name: 'Hideout' })] });
    expect(await findButton(/^Hideout, Restaurant/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Your places' })).toBeOnTheScreen();
  });

  test('More nearby omits a venue that is listed above', async () => {
    const results = [PROVIDER_PLACE, { ...PROVIDER_PLACE, name: 'Osteria', providerRef: 'nova' }];
    await renderNearby({
      places: [{ ...nova, providerRef: 'nova' }],
      geo: createFakeGeo({ searchPlaces: async () => ({ hasCoverage: true, results }) }),
    });
    await findButton(/^Corner Bakery/);
    expect(screen.queryByRole('button', { name: /^Osteria/ })).toBeNull();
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

  test('without friends, "Add a friend" precedes the provider results', async () => {
    await renderNearby({ places: [], signedIn: { friendships: [] } });
    expect(await findButton('Add a friend')).toBeOnTheScreen();
    expect(await findButton(/^Corner Bakery/)).toBeOnTheScreen();
  });

  test('an area without place data shows a notice', async () => {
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

describe('first load', () => {
  /** Returns signed-in services that have never completed a pull. */
  function createServicesWithoutCache({ isOnline }) {
    const services = createFakeServices({ signedIn: {}, apiUrl: 'http://127.0.0.1:1', isOnline });
    services.network.interceptor = () => new Promise(() => {});
    return services;
  }

  test('shows skeletons until the picks arrive', async () => {
    await startApp(createServicesWithoutCache({ isOnline: true }), '/nearby');
    const name = 'Loading friends’ picks';
    expect(await screen.findByRole('progressbar', { name })).toBeOnTheScreen();
  });

  test('reports a failed load', async () => {
    await startApp(createServicesWithoutCache({ isOnline: false }), '/nearby');
    expect(await screen.findByText('Couldn’t load the picks')).toBeOnTheScreen();
  });

  test('offers a single retry after a load that failed offline', async () => {
    await startApp(createServicesWithoutCache({ isOnline: false }), '/nearby');
    await screen.findByText('Couldn’t load the picks');
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(1);
  });
});
