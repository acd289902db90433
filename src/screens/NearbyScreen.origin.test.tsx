import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildLikeIn, buildPlace } from '@test/factories';
import { createFakeGeo, LISBON } from '@test/fakes/geo';
import { createFakeLocation } from '@test/fakes/location';
import { findButton } from '@test/interactions';
import { crane, getPositionAt, marco, nova, renderNearby, waitForPicks } from '@test/nearby';
import { startApp } from '@test/renderApp';

test('skeletons show until the position is known', async () => {
  const location = { ...createFakeLocation(), getPosition: () => new Promise(() => {}) };
  await renderNearby({ location });
  expect(await screen.findByRole('progressbar', { name: 'Finding you' })).toBeOnTheScreen();
});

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

test('without picks nearby, one tap shows the only city that has some', async () => {
  const { user } = await renderNearby({ places: [{ ...nova, ...getPositionAt(12_000) }] });
  await user.press(await findButton('Show Helsinki'));
  await waitForPicks(['Nova']);
});

describe('a chosen city without location access', () => {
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
    const app = await renderNearby({
      places: [taberna],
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
