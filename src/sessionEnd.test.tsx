import { act, screen } from '@testing-library/react-native';

import { buildFriendship, buildId, buildLikeIn, buildMe, buildPlace } from '@test/factories';
import { createFakeNotifications } from '@test/fakes/notifications';
import { createFakeServices } from '@test/fakes/services';
import { fillField, findButton, pressButton } from '@test/interactions';
import { renderApp, startApp } from '@test/renderApp';
import { buildRefusal, stubSession } from '@test/requests';
import { startStore } from '@test/startStore';

const friendship = buildFriendship();
const place = buildPlace({ likeIns: [buildLikeIn({ note: 'Tiramisu' })] });
const signedIn = { places: [place], friendships: [friendship] };
const otherUser = buildMe({ id: buildId(), displayName: 'Leila Haddad', username: 'leila' });

async function expireSession(services) {
  await act(async () => services.network.sockets.at(-1).closeFromServer(4401));
  await screen.findByText('Your session has ended', { includeHiddenElements: true });
}

async function signIn(services, email) {
  stubSession(services, 'POST /auth/session');
  await fillField('Email', email);
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

function switchServerAccount({ serverData }) {
  Object.assign(serverData, { me: otherUser, token: 'other-token', places: [], friendships: [] });
}

describe('an expired session', () => {
  test.each([
    '/map',
    '/nearby',
    '/profile/edit',
    '/profile/email',
    '/profile/notifications',
    `/places/${place.id}`,
    `/places/${place.id}/directions`,
    `/friends/${friendship.user.id}/share`,
  ])('returns to Sign-in from %s', async (path) => {
    const { services } = await renderApp({ path, signedIn });

    await expireSession(services);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('closes an unedited form and its dialog', async () => {
    const { services } = await renderApp({ path: `/places/${place.id}/edit`, signedIn });
    await pressButton('Delete place');
    await screen.findByText('Delete this place?');

    await expireSession(services);

    expect(screen.queryByText(/Trattoria Nova/, { includeHiddenElements: true })).toBeNull();
  });

  test('removes a toast with its action', async () => {
    const { services, user } = await renderApp({ signedIn });
    await user.press(await screen.findByRole('checkbox', { name: /^Like Trattoria Nova/ }));
    await screen.findByRole('button', { name: 'Undo' });

    await expireSession(services);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('is detected by an export', async () => {
    const { services } = await renderApp({ path: '/profile', signedIn });
    services.network.stubRoute('GET /me(/export)?', () => buildRefusal(401, 'unauthenticated'));

    await pressButton(/^Export my places/);

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('a session that expires under an edited form', () => {
  async function expireSessionWhileEditing() {
    const { services } = await renderApp({ path: `/places/${place.id}/edit`, signedIn });
    await fillField('Name', 'Hideout');
    await expireSession(services);
    return services;
  }

  test('keeps the typed text', async () => {
    await expireSessionWhileEditing();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hideout');
  });

  test('returns to Sign-in when the text is discarded', async () => {
    await expireSessionWhileEditing();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await findButton('Sign in')).toBeOnTheScreen();
  });

  test('deletes the stored token at once', async () => {
    const services = await expireSessionWhileEditing();

    expect(await services.tokenStorage.readCredentials()).toBeNull();
  });

  test('returns to Sign-in when a notification opens another screen', async () => {
    const notifications = createFakeNotifications();
    const { services } = await renderApp({
      path: '/places/new',
      signedIn,
      services: { notifications },
    });
    await fillField('Name', 'Hideout');
    await expireSession(services);

    await act(async () => notifications.tapNotification({ type: 'like_in', placeId: place.id }));

    expect(await findButton('Sign in')).toBeOnTheScreen();
  });

  test('shows the saved text after the next sign-in', async () => {
    const services = await expireSessionWhileEditing();

    await pressButton('Save changes');
    await signIn(services, 'aino@example.com');

    expect(await findButton(/^Hideout/)).toBeOnTheScreen();
  });
});

test.each([
  ['Edit note', 'Your note'],
  ['Share', 'Message'],
])('the sheet behind "%s" keeps its text when the session expires', async (buttonName, label) => {
  const { services } = await renderApp({ path: `/places/${place.id}`, signedIn });
  await pressButton(buttonName);
  await fillField(label, 'Go early');

  await expireSession(services);

  expect(screen.getByLabelText(label)).toHaveDisplayValue('Go early');
});

describe('feedback that an expired session cannot send', () => {
  async function reopenUnsentFeedback() {
    const app = await renderApp({ path: '/profile/feedback', signedIn });
    await fillField('Your message', 'The map is blank');
    await expireSession(app.services);
    app.services.network.stubRoute('POST /feedback', () => buildRefusal(401, 'unauthenticated'));
    await pressButton('Send');
    await signIn(app.services, 'aino@example.com');
    await screen.findByText('Your feedback wasn’t sent');
    await pressButton('Open');
    return app;
  }

  test('is offered after the next sign-in', async () => {
    await reopenUnsentFeedback();

    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('The map is blank');
  });

  test('can be discarded', async () => {
    const { services, unmount } = await reopenUnsentFeedback();

    await pressButton('Back');
    await pressButton('Discard');

    await unmount();
    await startApp(services, '/profile/feedback');
    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('');
  });
});

describe('the next account', () => {
  test('starts on Places without the previous search', async () => {
    const { services } = await renderApp({ signedIn });
    await fillField('Search names and tags', 'nova');
    await pressButton(/^Trattoria Nova/);
    await expireSession(services);
    switchServerAccount(services);

    await signIn(services, 'leila@example.com');

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search names and tags')).toHaveDisplayValue('');
  });

  test('does not inherit an open form when another tab signs in', async () => {
    const services = createFakeServices({ signedIn });
    await startApp(services, '/places/new');
    await fillField('Name', 'Hideout');
    const otherTab = await startStore(services.openTab());
    switchServerAccount(services);

    await otherTab.startSession({ token: 'other-token', user: otherUser });

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Hideout', { includeHiddenElements: true })).toBeNull();
  });
});
