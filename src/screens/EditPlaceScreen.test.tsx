import { act, screen } from '@testing-library/react-native';

import { buildFriend, buildFriendship, buildId, buildLikeIn, buildPlace } from '@test/factories';
import { fillField, pressButton, waitForFieldValue } from '@test/interactions';
import { dragPin } from '@test/mapEvents';
import { addPhotos, choosePhotoAction, chooseVisibility, saveForm } from '@test/placeForm';
import { renderApp, startApp } from '@test/renderApp';
import { buildRefusal, listQueuedOperations } from '@test/requests';

const mikko = buildFriend({ displayName: 'Mikko Laine' });
const leila = buildFriend({ displayName: 'Leila Haddad' });
const friendships = [mikko, leila].map((user) => buildFriendship({ user }));
const [firstPhotoId, secondPhotoId] = [buildId(), buildId()];
const place = buildPlace({
  city: 'Kallio',
  phone: '+358401234567',
  notes: 'Door code 1234',
  photoIds: [firstPhotoId, secondPhotoId],
  sharedWith: [mikko.id],
  likeIns: [buildLikeIn({ note: 'Sit at the counter.' })],
});
const EDIT_PATH = `/places/${place.id}/edit`;

async function renderEditPlace(otherPlaces = [] as (typeof place)[]) {
  const signedIn = { places: [place, ...otherPlaces], friendships };
  const app = await renderApp({ path: EDIT_PATH, signedIn });
  await waitForFieldValue('Name', place.name);
  return app;
}

async function changeServerPlaces(services, places) {
  services.serverData.places = places;
  await act(() => services.enterForeground());
}

describe('saving', () => {
  test('an untouched form writes nothing', async () => {
    const { services } = await renderEditPlace();

    expect(await saveForm(services)).toEqual([]);
  });

  test('only the changed field is sent, and the shares are left alone', async () => {
    const { services } = await renderEditPlace();

    await fillField('Private notes', 'Door code 5678');

    expect(await saveForm(services)).toEqual([
      expect.objectContaining({ type: 'editPlace', fields: { notes: 'Door code 5678' } }),
    ]);
  });

  test('a city corrected earlier stays when the pin moves a little', async () => {
    await renderEditPlace();

    await dragPin({ lat: place.lat + 0.001, lng: place.lng });

    await waitForFieldValue('Address', 'Mikonkatu 5');
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Kallio');
  });

  test('the city follows a pin that moves far', async () => {
    await renderEditPlace();

    await dragPin({ lat: place.lat + 0.1, lng: place.lng });

    await waitForFieldValue('City', 'Helsinki');
  });
});

describe('a venue that a friend also saved', () => {
  const friendPlace = buildPlace({ ownerId: leila.id });

  test('the note field names that friend as a reader', async () => {
    await renderEditPlace([friendPlace]);

    expect(screen.getByText(/That includes Leila, who also saved it/)).toBeOnTheScreen();
  });

  test('a changed note is saved on every place', async () => {
    const { services } = await renderEditPlace([friendPlace]);

    await fillField('What should friends know?', 'Book ahead.');

    expect(await saveForm(services)).toMatchObject([
      { type: 'likeIn', placeId: place.id, note: 'Book ahead.' },
      { type: 'likeIn', placeId: friendPlace.id, note: 'Book ahead.' },
    ]);
  });

  test('an edit of another field adds no like-in to the friend’s place', async () => {
    const { services } = await renderEditPlace([friendPlace]);

    await fillField('Private notes', 'Door code 5678');

    expect(await saveForm(services)).toMatchObject([{ type: 'editPlace' }]);
  });
});

describe('visibility', () => {
  test('swapping a friend ends one share and adds another', async () => {
    const { services } = await renderEditPlace();

    await chooseVisibility('Mikko', 'Leila');

    expect(await saveForm(services)).toMatchObject([
      { type: 'unsharePlace', friendId: mikko.id },
      { type: 'sharePlace', friendId: leila.id },
    ]);
  });

  test('Private ends every share', async () => {
    const { services } = await renderEditPlace();

    await chooseVisibility('Private');

    expect(await saveForm(services)).toMatchObject([{ type: 'makePlacePrivate' }]);
  });
});

describe('photos', () => {
  async function reopenWithQueuedPhoto(handleUpload) {
    const { services, unmount } = await renderEditPlace();
    services.network.stubRoute('PUT /places/{id}/photos/{photoId}', handleUpload);
    await addPhotos();
    await saveForm(services);
    await unmount();
    return startApp(services, EDIT_PATH);
  }

  test('a removal, a new photo and its choice as cover are saved', async () => {
    const { services } = await renderEditPlace();

    await choosePhotoAction('Photo 2', 'Remove photo');
    await addPhotos();
    await choosePhotoAction('Photo 2', 'Use as cover');

    const [removal, upload, cover] = await saveForm(services);
    expect(removal).toMatchObject({ type: 'deletePhoto', photoId: secondPhotoId });
    expect(upload).toMatchObject({ type: 'uploadPhoto' });
    expect(cover).toEqual({ ...upload, type: 'setCoverPhoto' });
  });

  test('an upload shows its progress', async () => {
    await reopenWithQueuedPhoto(() => new Promise(() => {}));

    expect(await screen.findByRole('button', { name: 'Photo 3, uploading, 50%' })).toBeVisible();
  });

  test('a refused upload can be retried', async () => {
    const { services } = await reopenWithQueuedPhoto(() => buildRefusal(422, 'invalid_image'));
    await screen.findAllByText(/isn’t a photo we can read/);
    services.network.stubRoute('PUT /places/{id}/photos/{photoId}', () => new Promise(() => {}));

    await choosePhotoAction('Photo 3, upload failed', 'Upload again');

    expect(await screen.findByRole('button', { name: /^Photo 3, uploading/ })).toBeVisible();
  });
});

describe('a change on another device', () => {
  test('neither replaces the input nor is overwritten', async () => {
    const { services } = await renderEditPlace();
    await fillField('Private notes', 'Door code 5678');

    const remoteEdit = { name: 'Nova', sharedWith: [], version: '2' };
    await changeServerPlaces(services, [{ ...place, ...remoteEdit }]);
    await screen.findByRole('button', { name: 'Who can see it: Private' });

    expect(await saveForm(services)).toEqual([
      expect.objectContaining({ fields: { notes: 'Door code 5678' } }),
    ]);
  });

  test('that deletes the place lets the input be saved as a new private place', async () => {
    const { services } = await renderEditPlace();
    await fillField('Private notes', 'Door code 5678');

    await changeServerPlaces(services, []);
    await screen.findByText('Deleted on another device');

    expect(await saveForm(services)).toMatchObject([
      { type: 'createPlace', fields: { name: place.name, notes: 'Door code 5678' } },
    ]);
  });
});

describe('deleting', () => {
  test('Cancel keeps the place', async () => {
    const { services } = await renderEditPlace();

    await pressButton('Delete place');
    await pressButton('Cancel');

    expect(await listQueuedOperations(services)).toEqual([]);
  });

  test('confirming removes the place and returns to the list, even from an edited form', async () => {
    const { services } = await renderEditPlace();
    await fillField('Name', 'Nova');

    await pressButton('Delete place');
    await pressButton('Delete');

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
    expect(await listQueuedOperations(services)).toMatchObject([{ type: 'deletePlace' }]);
  });
});

test('a friend’s place can be neither edited nor deleted', async () => {
  const places = [{ ...place, ownerId: mikko.id }];
  await renderApp({ path: EDIT_PATH, signedIn: { places, friendships } });

  expect(await screen.findByText('This is a friend’s place')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete place' })).toBeNull();
});

test('a link to a missing place reports “No longer shared”', async () => {
  await renderApp({ path: EDIT_PATH, signedIn: {} });

  expect(await screen.findByText('No longer shared')).toBeOnTheScreen();
});
