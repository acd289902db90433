/** Two friends with one pick each, for the tests of the Nearby screen. */
import { screen, waitFor } from '@testing-library/react-native';

import type { Place } from '@/api/types';
import { METERS_PER_LATITUDE_DEGREE } from '@/domain/distance';

import { buildFriend, buildFriendship, buildLikeIn, buildPlace } from './factories';
import { HELSINKI } from './fakes/location';
import { renderApp } from './renderApp';

export const marco = buildFriend({ displayName: 'Marco Rossi' });
export const leila = buildFriend({ displayName: 'Leila Haddad' });

/** The position `distanceMeters` north of the viewer. */
export function getPositionAt(distanceMeters: number) {
  return { ...HELSINKI, lat: HELSINKI.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE };
}

export const nova = buildPlace({
  ...getPositionAt(800),
  name: 'Nova',
  ownerId: marco.id,
  likeIns: [
    buildLikeIn({ userId: marco.id, note: 'Get the cacio e pepe' }),
    buildLikeIn({ userId: leila.id }),
  ],
});

export const crane = buildPlace({
  ...getPositionAt(600),
  name: 'Crane',
  categoryId: 'cafe',
  ownerId: leila.id,
  likeIns: [buildLikeIn({ userId: leila.id, note: 'Sunny terrace' })],
});

export function renderNearby({
  places = [nova, crane],
  signedIn,
  ...options
}: Parameters<typeof renderApp>[0] & { places?: Place[] } = {}) {
  const friendships = [marco, leila].map((user) => buildFriendship({ user }));
  return renderApp({ path: '/nearby', signedIn: { places, friendships, ...signedIn }, ...options });
}

function listPickNames() {
  return screen
    .queryAllByRole('button', { name: /, number \d/ })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(',')[0]);
}

/** `expectedNames` is in alphabetical order, because the list recycles its rows. */
export function waitForPicks(expectedNames: string[]) {
  return waitFor(() => expect(listPickNames().sort()).toEqual(expectedNames));
}
