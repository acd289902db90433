/** Fixtures and queries for the tests of the Map tab. */
import { screen } from '@testing-library/react-native';

import { buildFriendship, buildLikeIn, buildPlace } from './factories';
import { renderApp } from './renderApp';

export const MAP_LABEL = 'Map of places';

const friendship = buildFriendship();
export const friendId = friendship.user.id;
export const ownCafe = buildPlace({
  name: 'Little Crane',
  categoryId: 'cafe',
  lat: 60.171,
  lng: 24.94,
});
const friendRestaurant = buildPlace({
  name: 'Trattoria Nova',
  ownerId: friendId,
  lat: 60.168,
  lng: 24.949,
  tags: ['pasta'],
  likeInCount: 5,
  likeIns: [buildLikeIn({ userId: friendId, note: 'Sit at the counter.' })],
});

export async function renderMap(places = [ownCafe, friendRestaurant], options = {}) {
  const signedIn = { places, friendships: [friendship] };
  const app = await renderApp({ path: '/map', signedIn, ...options });
  await screen.findByLabelText(MAP_LABEL);
  return app;
}

function buildPinQuery(placeName: string) {
  return { name: new RegExp(`^${placeName}, .* pin,`) };
}

export function findPin(placeName: string) {
  return screen.findByRole('button', buildPinQuery(placeName));
}

export function queryPin(placeName: string) {
  return screen.queryByRole('button', buildPinQuery(placeName));
}
