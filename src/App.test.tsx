import { screen } from '@testing-library/react-native';

import { buildFriendship, VIEWER_ID } from '@test/factories';
import { openTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

test('a signed-in user starts on Places', async () => {
  await renderApp({ signedIn: {} });

  expect(await screen.findByRole('heading', { name: 'Places' })).toBeOnTheScreen();
});

test('a link opens its screen on a cold start', async () => {
  await renderApp({ signedIn: {}, path: '/inbox' });

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

test('the tab bar switches screens', async () => {
  await renderApp({ signedIn: {} });

  await openTab('Nearby');

  expect(await screen.findByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
});

test('the Friends tab counts incoming requests', async () => {
  const request = buildFriendship({ status: 'pending', addresseeId: VIEWER_ID });
  await renderApp({ signedIn: { friendships: [request] } });

  expect(await screen.findByLabelText('Friends, 1 waiting')).toBeOnTheScreen();
});

test('a render error shows the recovery screen', async () => {
  const createGeo = () => {
    throw new Error('createGeo failed');
  };
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp({ signedIn: {}, path: '/nearby', services: { createGeo } });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});
