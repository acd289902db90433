import { act, screen, waitFor } from '@testing-library/react-native';

import { unwrapResponse } from '@/api/client';
import { createServerGeo } from '@/services/geo';
import type { PlaceOperation } from '@/sync/operations';
import { fillField, pressButton, waitForFieldValue } from '@test/interactions';
import { addPhotos, saveForm } from '@test/placeForm';
import { renderApp } from '@test/renderApp';
import { listQueuedOperations } from '@test/requests';
import { createAccount, createPlace, getApiUrl } from '@test/server/accounts';

function renderPhoneApp({ user, token }, path, isOnline = true) {
  return renderApp({
    path,
    isOnline,
    apiUrl: getApiUrl(),
    signedIn: { me: user, token },
    services: { createGeo: createServerGeo },
  });
}

async function waitForEmptyOutbox(services) {
  await waitFor(async () => expect(await listQueuedOperations(services)).toEqual([]));
}

function fetchPlace({ api }, placeId) {
  return unwrapResponse(api.GET('/places/{place_id}', { params: { path: { place_id: placeId } } }));
}

test('Acceptance check 10: Offline edit', async () => {
  const account = await createAccount('Aino');
  const { id } = await createPlace(account, { name: 'Trattoria Nova', notes: 'Before' });
  const { services } = await renderPhoneApp(account, `/places/${id}/edit`);
  await waitForFieldValue('Private notes', 'Before');

  await act(() => services.network.setOnline(false));
  await fillField('Private notes', 'Written in airplane mode');
  await saveForm(services);
  expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
  expect(await fetchPlace(account, id)).toMatchObject({ notes: 'Before' });

  await act(() => services.network.setOnline(true));
  await waitForEmptyOutbox(services);
  expect(screen.queryByText('Pending sync')).toBeNull();
  expect(await fetchPlace(account, id)).toMatchObject({ notes: 'Written in airplane mode' });
});

test('a place added offline gets its city and photo when the connection returns', async () => {
  const account = await createAccount('Aino');
  const { services } = await renderPhoneApp(account, '/places/new', false);
  await fillField('Name', '🍕'.repeat(80));
  await addPhotos();
  const [creation] = await saveForm(services);
  const { placeId } = creation as PlaceOperation;

  await act(() => services.network.setOnline(true));
  await waitForEmptyOutbox(services);

  expect(await fetchPlace(account, placeId)).toMatchObject({
    name: '🍕'.repeat(80),
    city: 'Helsinki',
    photoIds: [expect.any(String)],
  });
});

// e2e/acceptance/12-web-parity.spec.ts runs this test by its title, with its own account.
test('a place added on the phone reaches the server', async () => {
  const accountJson = process.env.TEST_PHONE_ACCOUNT;
  const account = accountJson ? JSON.parse(accountJson) : await createAccount('Aino');
  const { services } = await renderPhoneApp(account, '/places');

  await pressButton('Add');
  await fillField('Name', 'Trattoria Nova');
  await waitForFieldValue('City', 'Helsinki');
  await saveForm(services);

  await waitForEmptyOutbox(services);
  expect(services.network.requests).toContainEqual(
    expect.objectContaining({ method: 'POST', path: '/places' }),
  );
});
