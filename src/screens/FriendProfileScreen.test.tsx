import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildFriend, buildFriendship, buildLikeIn, buildPlace } from '@test/factories';
import { findButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { listWrites } from '@test/requests';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `pinfolk:/${path}`,
  openURL: jest.fn(),
}));

const marco = buildFriend({ displayName: 'Marco Rossi', phone: '+358401234567' });
const marcosPlace = buildPlace({
  ownerId: marco.id,
  likeIns: [buildLikeIn({ userId: marco.id, note: 'Sit at the counter' })],
});
const sharedPlace = buildPlace({
  name: 'Little Crane',
  sharedWith: [marco.id],
  likeIns: [buildLikeIn(), buildLikeIn({ userId: marco.id, note: 'Warm buns at ten' })],
});
const helsinkiPlace = buildPlace({ name: 'Harbour Books' });
const lisbonPlace = buildPlace({ name: 'Tasca do Rio', city: 'Lisbon', countryCode: 'PT' });
const allPlaces = [marcosPlace, sharedPlace, helsinkiPlace, lisbonPlace];

function renderProfile({ friend = marco, places = allPlaces, pathSuffix = '' } = {}) {
  const friendships = [buildFriendship({ user: friend })];
  return renderApp({
    path: `/friends/${friend.id}${pathSuffix}`,
    signedIn: { friendships, places },
  });
}

describe('the profile', () => {
  test('quotes the friend’s notes on their places and on the viewer’s', async () => {
    await renderProfile();
    expect(await findButton(/^Trattoria Nova, .*Marco: Sit at the counter/)).toBeOnTheScreen();
    expect(await findButton(/^Little Crane, .*Marco: Warm buns at ten/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Harbour Books/ })).toBeNull();
  });

  test('calls the friend', async () => {
    const { user } = await renderProfile();
    await user.press(await findButton('Call'));
    expect(openURL).toHaveBeenCalledWith('tel:+358401234567');
  });

  test('hides Call without a phone number', async () => {
    await renderProfile({ friend: buildFriend() });
    await screen.findByText('Nothing shared yet');
    expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
  });

  test('says what both lose before removing the friend', async () => {
    const { services, user } = await renderProfile();
    await user.press(await findButton('Remove friend'));
    const message =
      /lose 1 place that Marco shares with you. Marco will lose 1 place that you share/;
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(listWrites(services)).toEqual([]);
  });

  test('removes the friend once confirmed', async () => {
    const { services, user } = await renderProfile();
    const path = `/friendships/${services.serverData.friendships[0].id}`;
    const handler = jest.fn(() => ({ status: 204 }));
    services.network.stubRoute(`DELETE ${path}`, handler);
    await user.press(await findButton('Remove friend'));
    await user.press(await findButton('Remove'));
    await waitFor(() => expect(handler).toHaveBeenCalledTimes(1));
  });

  test('reports that the other user ended the friendship', async () => {
    const { services } = await renderProfile();
    Object.assign(services.serverData, { friendships: [], places: [] });
    await act(async () => services.enterForeground());
    expect(await screen.findByText('No longer a friend')).toBeOnTheScreen();
  });
});

describe('Share places', () => {
  test('shares the unshared places of one city, with no recommendation', async () => {
    const { services, user } = await renderProfile();
    const handler = jest.fn(() => ({ body: [] }));
    services.network.stubRoute(`POST /friends/${marco.id}/shares`, handler);
    await user.press(await findButton('Share places'));
    await user.press(await findButton('Select all in Helsinki'));
    await user.press(await findButton('Share 1 place'));

    expect(await screen.findByText('1 place shared with Marco')).toBeOnTheScreen();
    await waitFor(() => expect(listWrites(services)).toHaveLength(1));
    expect(handler).toHaveBeenCalledWith(
      expect.objectContaining({ body: { placeIds: [helsinkiPlace.id] } }),
    );
  });

  test('lists the viewer’s unshared places, none of them selected', async () => {
    await renderProfile({ pathSuffix: '/share' });
    expect(await findButton('Choose places to share')).toBeDisabled();
    expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(2);
  });

  test('deselects a city and keeps the other', async () => {
    const { user } = await renderProfile({ pathSuffix: '/share' });
    await user.press(await findButton('Select all in Helsinki'));
    await user.press(screen.getByRole('checkbox', { name: /^Tasca do Rio/ }));
    await user.press(await findButton('Deselect all in Helsinki'));
    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Tasca do Rio/);
  });

  test('asks before discarding a selection', async () => {
    const { user } = await renderProfile({ pathSuffix: '/share' });
    await user.press(await findButton('Select all in Lisbon'));
    await user.press(await findButton('Back'));
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('offers to add a place when the viewer has none', async () => {
    await renderProfile({ places: [], pathSuffix: '/share' });
    expect(await findButton('Add a place')).toBeOnTheScreen();
  });
});
