import { act, screen } from '@testing-library/react-native';

import { buildFriend, buildFriendship, buildLikeIn, buildPlace } from '@test/factories';
import { LISBON } from '@test/fakes/geo';
import { createFakeLocation } from '@test/fakes/location';
import { createFakeServices } from '@test/fakes/services';
import { findButton } from '@test/interactions';
import { renderApp, startApp } from '@test/renderApp';

/** Returns a signed-in device that has never completed a pull. */
function createDeviceWithoutCache(isOnline) {
  const services = createFakeServices({ signedIn: {}, apiUrl: 'http://127.0.0.1:1', isOnline });
  services.network.interceptor = () => new Promise(() => {});
  return services;
}

describe('first load', () => {
  test('shows skeletons until the position is known', async () => {
    const location = { ...createFakeLocation(), getPosition: () => new Promise(() => {}) };
    await renderApp({ path: '/nearby', signedIn: {}, location });
    expect(await screen.findByRole('progressbar', { name: 'Finding you' })).toBeOnTheScreen();
  });

  test('shows skeletons until the picks arrive', async () => {
    await startApp(createDeviceWithoutCache(true), '/nearby');
    const name = 'Loading friends’ picks';
    expect(await screen.findByRole('progressbar', { name })).toBeOnTheScreen();
  });

  test('reports a failed load', async () => {
    await startApp(createDeviceWithoutCache(false), '/nearby');
    expect(await screen.findByText('Couldn’t load the picks')).toBeOnTheScreen();
  });
});

describe('a chosen city without location access', () => {
  const marco = buildFriend({ displayName: 'Marco Rossi' });
  const taberna = buildPlace({
    name: 'Taberna',
    city: 'Lisbon',
    countryCode: 'PT',
    lat: LISBON.lat + 0.009,
    lng: LISBON.lng,
    ownerId: marco.id,
    likeIns: [buildLikeIn({ userId: marco.id })],
  });

  async function renderLisbon() {
    const app = await renderApp({
      path: '/nearby',
      signedIn: { places: [taberna], friendships: [buildFriendship({ user: marco })] },
      location: createFakeLocation({ permission: 'blocked' }),
    });
    await app.user.press(await findButton('Lisbon, 1 pick'));
    return app;
  }

  test('is remembered after a restart', async () => {
    const { services, unmount } = await renderLisbon();
    await unmount();
    await startApp(services, '/nearby');
    expect(await findButton('Change area: Lisbon')).toBeOnTheScreen();
  });

  test('keeps its distances when the connection drops', async () => {
    const { services } = await renderLisbon();
    const name = /^Taberna, .*(1(\.0)? km|0\.6 mi)/;
    await findButton(name);

    await act(() => services.network.setOnline(false));

    await screen.findByText('Needs a connection');
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});
