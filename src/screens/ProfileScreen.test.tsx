import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildFriendship, buildLikeIn, buildMe, buildPlace, VIEWER_ID } from '@test/factories';
import { createFakeFiles } from '@test/fakes/files';
import { createFakeNotifications } from '@test/fakes/notifications';
import { createFakeServices, type FakeServicesOptions } from '@test/fakes/services';
import { fillField, pressButton } from '@test/interactions';
import { renderApp, startApp } from '@test/renderApp';
import { buildRefusal, listRequestBodies, listWrites, stubMeUpdate } from '@test/requests';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3' } },
}));

function renderProfile(subpath = '', options: FakeServicesOptions = {}) {
  return renderApp({ path: `/profile${subpath}`, signedIn: {}, ...options });
}

async function confirmSignOut() {
  await pressButton('Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await screen.findByRole('button', { name: 'Sign in' });
}

describe('Profile', () => {
  test('counts own places, their cities, like-ins and friends', async () => {
    const friendship = buildFriendship();
    const likeIns = [buildLikeIn({ userId: VIEWER_ID })];
    const places = [
      buildPlace({ name: 'Nova', city: 'Helsinki', likeIns }),
      buildPlace({ name: 'Crane', city: 'helsinki', likeIns }),
      buildPlace({ name: 'Lamp', city: 'Berlin', ownerId: friendship.user.id, likeIns }),
    ];
    await renderProfile('', { signedIn: { places, friendships: [friendship] } });

    for (const label of ['2 places', '1 city', '3 like-ins', '1 friend']) {
      expect(await screen.findByText(label)).toBeOnTheScreen();
    }
  });

  test('keeps the chosen theme after a restart', async () => {
    const { services, user, unmount } = await renderProfile();
    await user.press(screen.getByRole('radio', { name: 'Dark' }));

    await unmount();
    await startApp(services, '/profile');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('exports the server’s GeoJSON as a file', async () => {
    const files = createFakeFiles();
    const body = { type: 'FeatureCollection', features: [] };
    const { services } = await renderProfile('', { services: { files } });
    services.network.stubRoute('GET /me/export', () => ({ body }));

    await pressButton(/^Export my places/);

    await waitFor(() =>
      expect(files.exportedFiles.map(({ text }) => JSON.parse(text))).toEqual([body]),
    );
  });

  test('signing out deletes the token', async () => {
    const { services } = await renderProfile();

    await confirmSignOut();

    await waitFor(() => expect(services.tokenStorage.credentials).toBeNull());
  });

  test('signing out deletes the exported files', async () => {
    const files = createFakeFiles();
    await files.exportFile({ name: 'places.geojson', mimeType: 'application/geo+json', text: '' });
    await renderProfile('', { services: { files } });

    await confirmSignOut();

    expect(files.exportedFiles).toEqual([]);
  });

  test('signing out dismisses the delivered notifications', async () => {
    const notifications = createFakeNotifications();
    await renderProfile('', { services: { notifications } });

    await confirmSignOut();

    await waitFor(() => expect(notifications.device.dismissCount).toBe(1));
  });

  test('signing out warns of unsynced changes', async () => {
    const place = buildPlace();
    const services = createFakeServices({ signedIn: { places: [place] }, isOnline: false });
    const { unmount } = await startApp(services, `/places/${place.id}/edit`);
    await fillField('Name', 'Trattoria Vecchia');
    await pressButton('Save changes');
    await screen.findAllByText('Pending sync');
    await unmount();
    await startApp(services, '/profile');

    await pressButton('Sign out');

    expect(await screen.findByText(/discards 1 change /)).toBeOnTheScreen();
  });

  test('cancelling the deletion sends nothing', async () => {
    const { services } = await renderProfile();

    await pressButton('Delete account');
    await pressButton('Cancel');

    expect(listWrites(services)).toEqual([]);
  });

  test('a failed deletion keeps the user signed in', async () => {
    const { services } = await renderProfile('', { isOnline: false });

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(await screen.findByText('Your account wasn’t deleted')).toBeOnTheScreen();
    expect(services.tokenStorage.credentials).not.toBeNull();
  });

  test('a deletion returns to Sign-in', async () => {
    const { services } = await renderProfile();
    services.network.stubRoute('DELETE /me', () => ({ status: 204 }));

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  test('sends only the changed field', async () => {
    const { services } = await renderProfile('/edit');
    stubMeUpdate(services, 'PATCH /me');

    await fillField('Username', ' @Aino.L ');
    await pressButton('Save');

    expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
    expect(listRequestBodies(services, 'PATCH /me')).toEqual([{ username: 'aino.l' }]);
  });

  test('a cleared phone number is removed', async () => {
    const me = buildMe({ phone: '+358401234567' });
    const { services } = await renderProfile('/edit', { signedIn: { me } });
    stubMeUpdate(services, 'PATCH /me');

    await fillField('Phone (optional)', '');
    await pressButton('Save');

    await waitFor(() => expect(services.serverData.me.phone).toBeNull());
  });

  test('reports a taken username', async () => {
    const { services } = await renderProfile('/edit');
    services.network.stubRoute('PATCH /me', () => buildRefusal(409, 'username_taken'));

    await fillField('Username', 'marco');
    await pressButton('Save');

    expect(await screen.findByText('That username is taken.')).toBeOnTheScreen();
  });

  test('asks before discarding an edit', async () => {
    await renderProfile('/edit');

    await fillField('Your name', 'Aino L');
    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('removes the photo once confirmed', async () => {
    const me = buildMe({ avatarUrl: '/users/1/avatar/1' });
    const { services } = await renderProfile('/edit', { signedIn: { me } });
    stubMeUpdate(services, 'DELETE /me/avatar', { avatarUrl: null });

    await pressButton('Change photo');
    await pressButton('Remove photo');
    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Add a photo' })).toBeOnTheScreen();
  });

  test('a failed photo upload can be retried', async () => {
    const { services } = await renderProfile('/edit');
    await pressButton('Add a photo');
    await pressButton('Choose from gallery');
    await screen.findByText('Your photo wasn’t changed');
    stubMeUpdate(services, 'PUT /me/avatar', { avatarUrl: '/users/1/avatar/1' });

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  });
});

describe('an unconfirmed address', () => {
  const options = { signedIn: { me: buildMe({ isEmailConfirmed: false }) } };

  test('is confirmed as soon as the code is complete', async () => {
    const { services } = await renderProfile('', options);
    stubMeUpdate(services, 'POST /me/email/confirmation', { isEmailConfirmed: true });

    await pressButton('Confirm');
    await fillField('6-digit code', '482913');

    expect(await screen.findByText('Email confirmed')).toBeOnTheScreen();
    expect(listRequestBodies(services, 'POST /me/email/confirmation')).toEqual([
      { code: '482913' },
    ]);
  });

  test('can be corrected', async () => {
    const { services } = await renderProfile('/email', options);
    stubMeUpdate(services, 'PUT /me/email');

    await pressButton('Correct it');
    await fillField('Email', 'aino.laine@example.com');
    await pressButton('Save and send code');

    expect(await screen.findByText(/we sent to aino\.laine@example\.com/)).toBeOnTheScreen();
  });
});

describe('Feedback', () => {
  test('requires a message', async () => {
    await renderProfile('/feedback');

    await pressButton('Send');

    expect(await screen.findByText('Write a few words first.')).toBeOnTheScreen();
  });

  test('keeps the message and the screenshot when sending fails', async () => {
    await renderProfile('/feedback', { isOnline: false });

    await fillField('Your message', 'The map is blank');
    await pressButton('Add a screenshot');
    await screen.findByText('Screenshot attached');
    await pressButton('Send');

    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('The map is blank');
    expect(screen.getByText('Screenshot attached')).toBeOnTheScreen();
  });
});

test('About shows the version and credits the map data', async () => {
  await renderProfile('/about');

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  for (const name of [/OpenStreetMap.*ODbL/, /GeoNames.*CC BY 4\.0/, /Natural Earth/]) {
    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
  }
});
