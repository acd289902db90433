import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFriend, buildFriendship, buildPlace, buildRecommendation } from '@test/factories';
import { findButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { listRequestBodies } from '@test/requests';

const HOUR_MS = 3_600_000;

const marco = buildFriend({ displayName: 'Marco Rossi' });
const place = buildPlace({ ownerId: marco.id });

function buildInboxItem(overrides = {}) {
  const createdAt = new Date(Date.now() - 2 * HOUR_MS).toISOString();
  return buildRecommendation({ sender: marco, placeId: place.id, createdAt, ...overrides });
}

function renderWithInbox(recommendations, path = '/inbox') {
  const friendships = [buildFriendship({ user: marco })];
  return renderApp({ path, signedIn: { places: [place], friendships, recommendations } });
}

async function deliverRecommendation(services) {
  const recommendation = buildInboxItem({ createdAt: new Date().toISOString() });
  services.serverData.recommendations = [recommendation];
  await act(async () => services.enterForeground());
}

describe('the list', () => {
  test('shows the place, sender, message and time', async () => {
    await renderWithInbox([buildInboxItem({ message: 'Get the tiramisu' })]);
    const name = 'Unread, Trattoria Nova, from Marco Rossi, Get the tiramisu, 2 hours ago';
    expect(await findButton(name)).toBeOnTheScreen();
  });

  test('keeps the message of a place that is no longer shared', async () => {
    await renderWithInbox([buildInboxItem({ placeId: null, message: 'Get the tiramisu' })]);
    expect(await screen.findByText('No longer shared')).toBeOnTheScreen();
    expect(screen.getByText('Get the tiramisu')).toBeOnTheScreen();
  });

  test('explains an empty Inbox', async () => {
    await renderWithInbox([]);
    expect(await screen.findByText('No recommendations yet')).toBeOnTheScreen();
  });
});

describe('read state', () => {
  test('marks an item as read when it is opened', async () => {
    const recommendation = buildInboxItem();
    const { services, user } = await renderWithInbox([recommendation]);
    await user.press(await findButton(/^Unread, Trattoria Nova/));
    await waitFor(() =>
      expect(listRequestBodies(services, 'PATCH /recommendations')).toContainEqual({
        ids: [recommendation.id],
        read: true,
      }),
    );
  });

  test('marks one item as read', async () => {
    const { user } = await renderWithInbox([buildInboxItem(), buildInboxItem({ placeId: null })]);
    await user.press(await findButton(/^Mark as read: No longer/));
    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  test('marks a read item as unread', async () => {
    const { user } = await renderWithInbox([buildInboxItem({ read: true })]);
    await user.press(await findButton(/^Mark as unread/));
    expect(await screen.findByText('1 unread')).toBeOnTheScreen();
  });

  test('marks all items as read', async () => {
    const { user } = await renderWithInbox([buildInboxItem(), buildInboxItem()]);
    await user.press(await findButton('Mark all as read'));
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});

describe('the bell', () => {
  test('opens the Inbox', async () => {
    const { user } = await renderWithInbox([], '/places');
    await user.press(await findButton('Inbox'));
    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
  });

  test('counts a recommendation as it arrives', async () => {
    const { services } = await renderWithInbox([], '/places');
    await deliverRecommendation(services);
    expect(await findButton('Inbox, 1 unread')).toBeOnTheScreen();
  });
});

describe('the toast', () => {
  const TOAST_MESSAGE = 'Marco recommends Trattoria Nova';

  test('announces a recommendation sent while the app is open', async () => {
    const { services } = await renderWithInbox([], '/places');
    await deliverRecommendation(services);
    expect(await screen.findByText(TOAST_MESSAGE)).toBeOnTheScreen();
  });

  test('is not shown over the Inbox', async () => {
    const { services } = await renderWithInbox([]);
    await deliverRecommendation(services);
    await screen.findByText('1 unread');
    expect(screen.queryByText(TOAST_MESSAGE)).toBeNull();
  });
});
