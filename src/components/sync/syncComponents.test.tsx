import { buildFriendship, buildPlace, buildRecommendation, buildUser } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { findButton, pressButton } from '@test/interactions';
import { renderApp, startApp } from '@test/renderApp';
import { buildRefusal } from '@test/requests';
import { startStore } from '@test/startStore';
import { act, screen, waitFor } from '@testing-library/react-native';

const place = buildPlace({ name: 'Löyly' });

/** Opens the app online with an edit that was queued offline and that the server will refuse. */
async function openWithRefusedEdit(refusal = buildRefusal(422, 'unknown_category')) {
  const services = createFakeServices({ signedIn: { places: [place] }, isOnline: false });
  const offlineApp = await startStore(services);
  await offlineApp.editPlace(place.id, { notes: 'Book the smoke sauna' });
  offlineApp.stopSync();
  services.network.stubRoute('PATCH /places/{id}', () => refusal);
  services.network.setOnline(true);
  return startApp(services);
}

async function openDraftsSheet() {
  const app = await openWithRefusedEdit();
  await pressButton('Review');
  return app;
}

async function receiveRecommendation() {
  const sender = buildUser({ displayName: 'Mikko' });
  const friendship = buildFriendship({ user: { ...sender, phone: null } });
  const sharedPlace = buildPlace({ name: 'Kahvila', ownerId: sender.id });
  const recommendation = buildRecommendation({ sender, placeId: sharedPlace.id });
  const { services } = await renderApp({ signedIn: { friendships: [friendship] } });
  await act(async () => services.enterForeground());
  Object.assign(services.serverData, { places: [sharedPlace], recommendations: [recommendation] });

  await act(async () =>
    services.network.sockets
      .at(-1)
      .receiveMessage({ type: 'recommendation.created', id: recommendation.id }),
  );
}

test('announces a stale edit', async () => {
  await openWithRefusedEdit(buildRefusal(409, 'stale_edit'));

  expect(
    await screen.findByText('Löyly was changed more recently on another device'),
  ).toBeOnTheScreen();
});

test('announces a recommendation that arrives while the app is open', async () => {
  await receiveRecommendation();

  expect(await screen.findByText('Mikko recommends Kahvila')).toBeOnTheScreen();
});

test('hides the toast of a recommendation when the Inbox opens', async () => {
  await receiveRecommendation();
  await findButton('View');

  await pressButton(/^Inbox/);

  expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
});

test('shows the text of a refused edit', async () => {
  await openDraftsSheet();

  expect(await screen.findByText('Book the smoke sauna')).toBeOnTheScreen();
});

test('resends a refused edit', async () => {
  const { services } = await openDraftsSheet();
  const resentBodies = [];
  services.network.stubRoute('PATCH /places/{id}', ({ body }) => ({
    body: resentBodies.push(body),
  }));

  await pressButton('Try again: Edit, Löyly');

  await waitFor(() => expect(resentBodies).toMatchObject([{ notes: 'Book the smoke sauna' }]));
});

test('discards a refused edit after confirmation', async () => {
  await openDraftsSheet();

  await pressButton('Discard: Edit, Löyly');
  await pressButton('Discard');

  await waitFor(() =>
    expect(screen.queryByText('1 change couldn’t be saved', { hidden: true })).toBeNull(),
  );
});
