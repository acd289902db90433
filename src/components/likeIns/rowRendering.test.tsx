import { screen } from '@testing-library/react-native';

import { PlaceCover, PlaceThumbnail } from '@/components/places/PlaceCover';
import { buildFriend, buildFriendship, buildLikeIn, buildPlace } from '@test/factories';
import { HELSINKI } from '@test/fakes/location';
import { renderApp } from '@test/renderApp';

// Each card renders its artwork exactly once, so these mocks count the cards' renders.
jest.mock('@/components/places/PlaceCover');

const friend = buildFriend();
const places = ['First', 'Second', 'Third'].map((name, index) =>
  buildPlace({
    ...HELSINKI,
    name,
    ownerId: friend.id,
    photoIds: [name],
    likeIns: [buildLikeIn({ userId: friend.id })],
    likeInCount: 9 - 3 * index,
  }),
);

test.each([
  ['/places', PlaceCover],
  ['/nearby', PlaceThumbnail],
])('a like-in on %s re-renders only its own card', async (path, Artwork) => {
  const { user } = await renderApp({
    path,
    isOnline: false,
    signedIn: { places, friendships: [buildFriendship({ user: friend })] },
  });
  const likeInButton = await screen.findByRole('checkbox', { name: /^Like Second/ });
  Artwork.mockClear();

  await user.press(likeInButton);
  await screen.findByRole('checkbox', { name: /^Like Second/, checked: true });

  const renderedPhotoIds = Artwork.mock.calls.map(([{ photoId }]) => photoId);
  expect(new Set(renderedPhotoIds)).toEqual(new Set(['Second']));
});
