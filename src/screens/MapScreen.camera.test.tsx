import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getDistanceMeters } from '@/domain/distance';
import { getRegionAround, isInRegion } from '@/domain/mapRegions';
import { createFakeLocation, HELSINKI } from '@test/fakes/location';
import { getVisibleRegion, moveMap } from '@test/mapEvents';
import { findPin, MAP_LABEL, ownCafe, renderMap } from '@test/mapScreen';
import { startApp } from '@test/renderApp';

const BERLIN = { lat: 52.52, lng: 13.405 };

const getDistanceFromCenter = (position) =>
  getDistanceMeters(getVisibleRegion(MAP_LABEL), position);
const createBlockedLocation = () => createFakeLocation({ permission: 'blocked' });

test('the map opens on the viewer', async () => {
  await renderMap(undefined, { location: createFakeLocation({ position: BERLIN }) });

  await waitFor(() => expect(getDistanceFromCenter(BERLIN)).toBeLessThan(1));
});

test('without permission the map opens on the pins the first time', async () => {
  await renderMap(undefined, { location: createBlockedLocation() });

  await waitFor(() => expect(getDistanceFromCenter(ownCafe)).toBeLessThan(500));
});

test('without permission the map opens on the last viewed area after a restart', async () => {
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
