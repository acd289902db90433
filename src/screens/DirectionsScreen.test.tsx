import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { ApiError } from '@/api/errors';
import { buildId, buildPlace } from '@test/factories';
import { createFakeLocation, HELSINKI } from '@test/fakes/location';
import { createFakeRouting } from '@test/fakes/routing';
import { renderApp } from '@test/renderApp';

jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-FI', regionCode: 'FI', measurementSystem: 'metric' }];
  return { getLocales: () => locales, useLocales: () => locales };
});

const nearPlace = buildPlace({ lat: 60.1699, lng: 24.9354 });
const farPlace = buildPlace({ lat: 60.2699, lng: 24.9445 });

function renderDirections({ place = nearPlace, ...options } = {}) {
  return renderApp({
    path: `/places/${place.id}/directions`,
    signedIn: { places: [place] },
    ...options,
  });
}

function createFailingRouting(status, code) {
  const findRoute = jest.fn().mockRejectedValue(new ApiError(status, code, 'Stubbed failure'));
  return createFakeRouting({ findRoute });
}

function listPolylines() {
  return screen.container.queryAll(({ props }) => Array.isArray(props.coordinates));
}

describe('with a route', () => {
  test('a near place opens on the walking time and distance', async () => {
    await renderDirections();

    expect(await screen.findByText('10 min')).toBeOnTheScreen();
    expect(screen.getByText('850 m on foot')).toBeOnTheScreen();
  });

  test('a far place opens on driving', async () => {
    await renderDirections({ place: farPlace });

    expect(await screen.findByText('1.2 km by car')).toBeOnTheScreen();
  });

  test('the route is drawn from the viewer to the place', async () => {
    await renderDirections();
    await screen.findByText('10 min');

    expect(listPolylines()[0].props.coordinates).toEqual([
      { latitude: HELSINKI.lat, longitude: HELSINKI.lng },
      { latitude: nearPlace.lat, longitude: nearPlace.lng },
    ]);
  });

  test('the switch changes to the driving route', async () => {
    const { user } = await renderDirections();

    await user.press(await screen.findByRole('radio', { name: 'Drive' }));

    expect(await screen.findByText('4 min')).toBeOnTheScreen();
  });

  test('a route that ends before the place reports the remaining distance', async () => {
    const findRoute = (from, to, mode) =>
      createFakeRouting().findRoute(from, { ...to, lat: to.lat + 0.0027 }, mode);
    await renderDirections({ routing: createFakeRouting({ findRoute }) });

    expect(await screen.findByText('The route ends 300 m from the place.')).toBeOnTheScreen();
  });

  test('a loaded route stays when the connection drops', async () => {
    const { services } = await renderDirections();
    await screen.findByText('10 min');

    await act(async () => services.network.setOnline(false));

    expect(screen.getByText('10 min')).toBeOnTheScreen();
  });

  test('“Open in device maps” passes the coordinates and the mode', async () => {
    const { user } = await renderDirections();
    await screen.findByText('10 min');

    await user.press(screen.getByRole('button', { name: 'Open in device maps' }));

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=60.169900,24.935400&dirflg=w',
        android:
          'https://www.google.com/maps/dir/?api=1&destination=60.169900%2C24.935400&travelmode=walking',
      }),
    );
  });
});

describe('without a route', () => {
  test.each([
    ['outside_coverage', 422, 'No routes in this area yet'],
    ['no_route', 422, 'No walking route found'],
    ['network_error', 0, 'Needs a connection'],
    ['unknown_error', 503, 'Needs a connection'],
    ['unknown_error', 500, 'Couldn’t get the route'],
  ])('%s (%d) offers the straight-line distance and device maps', async (code, status, title) => {
    await renderDirections({ routing: createFailingRouting(status, code) });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByText('500 m in a straight line')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open in device maps' })).toBeEnabled();
    expect(listPolylines()).toEqual([]);
  });

  test('the other mode’s route is not kept when this mode has none', async () => {
    const routing = createFailingRouting(422, 'no_route');
    routing.findRoute.mockImplementationOnce(createFakeRouting().findRoute);
    const { user } = await renderDirections({ routing });
    await screen.findByText('10 min');

    await user.press(screen.getByRole('radio', { name: 'Drive' }));

    await screen.findByText('No driving route found');
    expect(listPolylines()).toEqual([]);
  });

  test('“Try again” repeats a failed request', async () => {
    const routing = createFailingRouting(500, 'unknown_error');
    const { user } = await renderDirections({ routing });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    routing.findRoute.mockImplementation(createFakeRouting().findRoute);

    await user.press(retryButton);

    expect(await screen.findByText('10 min')).toBeOnTheScreen();
  });

  test('the route loads when the connection returns', async () => {
    const { services } = await renderDirections({ isOnline: false });
    await screen.findByText('Needs a connection');

    await act(async () => services.network.setOnline(true));

    expect(await screen.findByText('10 min')).toBeOnTheScreen();
  });

  test('an unreadable place shows “No longer shared”', async () => {
    await renderApp({ path: `/places/${buildId()}/directions`, signedIn: {} });

    expect(await screen.findByText('No longer shared')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('opening the screen asks for permission', async () => {
    await renderDirections({ location: createFakeLocation({ permission: 'undetermined' }) });

    expect(await screen.findByText('10 min')).toBeOnTheScreen();
  });

  test('a refusal still offers device maps', async () => {
    await renderDirections({ location: createFakeLocation({ permission: 'denied' }) });

    expect(await screen.findByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open in device maps' })).toBeEnabled();
  });

  test('blocked access leads to Settings', async () => {
    const location = createFakeLocation({ permission: 'blocked' });
    const { user } = await renderDirections({ location });

    await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a position that cannot be read is reported', async () => {
    await renderDirections({ location: createFakeLocation({ position: null }) });

    expect(await screen.findByText('Couldn’t find where you are')).toBeOnTheScreen();
  });
});
