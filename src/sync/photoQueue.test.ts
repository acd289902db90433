import { buildPlace } from '@test/factories';
import { acceptRequest, buildRefusal, listWrites } from '@test/requests';
import { startSignedIn } from '@test/startStore';
import { advanceTime, installFakeTimers } from '@test/timers';

installFakeTimers();

const UPLOAD_ROUTE = 'PUT /places/{id}/photos/{photoId}';
const PHOTO_URIS = ['file:///photo.jpg'];
const place = buildPlace();
const stallRequest = () => new Promise(() => {});

test('a slow upload reports progress and delays no other write', async () => {
  const app = await startSignedIn({ places: [place] });
  app.services.network.stubRoute(UPLOAD_ROUTE, stallRequest);
  const [photoId] = await app.addPhotos(place.id, PHOTO_URIS);
  await advanceTime();

  await app.editPlace(place.id, { notes: 'Book ahead' });
  await advanceTime();

  expect(listWrites(app.services)).toContain(`PATCH /places/${place.id}`);
  expect(app.getState().uploadProgress).toEqual({ photoId, fraction: 0.5 });
});

test('an upload that makes no progress for a minute is sent again', async () => {
  const app = await startSignedIn({ places: [place] });
  app.services.network.stubRoute(UPLOAD_ROUTE, stallRequest);

  await app.addPhotos(place.id, PHOTO_URIS);
  await advanceTime(62_000);

  expect(listWrites(app.services)).toHaveLength(2);
});

test('an upload waits until its place exists', async () => {
  const app = await startSignedIn();
  app.services.network.stubRoute('POST /places', stallRequest);

  await app.createPlace(
    { name: 'Löyly', categoryId: 'sight', lat: 60.15, lng: 24.93 },
    { photoUris: PHOTO_URIS },
  );
  await advanceTime();

  expect(listWrites(app.services)).toEqual(['POST /places']);
});

test('the local copy is deleted after the upload', async () => {
  const app = await startSignedIn({ places: [place] });
  app.services.network.stubRoute(UPLOAD_ROUTE, acceptRequest);

  await app.addPhotos(place.id, PHOTO_URIS);
  await advanceTime();

  expect(app.services.photoStorage.uris.size).toBe(0);
});

test('a photo removed while queued is never uploaded', async () => {
  const app = await startSignedIn({ places: [place] }, { isOnline: false });
  const [photoId] = await app.addPhotos(place.id, PHOTO_URIS);
  await app.removePhoto(place.id, photoId);
  app.services.network.stubRoute('DELETE /photos/{id}', () => buildRefusal(404, 'photo_not_found'));

  app.services.network.setOnline(true);
  await advanceTime();

  expect(listWrites(app.services)).toEqual([`DELETE /photos/${photoId}`]);
  expect(app.getState()).toMatchObject({ outboxEntries: [], notices: [] });
});

test('a queued photo can be shown as the cover', async () => {
  const placeWithPhoto = buildPlace({ photoIds: ['existing'] });
  const app = await startSignedIn({ places: [placeWithPhoto] }, { isOnline: false });
  const [photoId] = await app.addPhotos(placeWithPhoto.id, PHOTO_URIS);

  await app.setCoverPhoto(placeWithPhoto.id, photoId);

  expect(app.getState().places[0].photoIds).toEqual([photoId, 'existing']);
});

test('the choice of cover waits for the upload', async () => {
  const app = await startSignedIn({ places: [place] });
  app.services.network.stubRoute(UPLOAD_ROUTE, stallRequest);
  const [photoId] = await app.addPhotos(place.id, PHOTO_URIS);

  await app.setCoverPhoto(place.id, photoId);
  await advanceTime();

  expect(listWrites(app.services)).toEqual([`PUT /places/${place.id}/photos/${photoId}`]);
});

test('a refused upload keeps its file, and can be retried', async () => {
  const app = await startSignedIn({ places: [place] });
  app.services.network.stubRoute(UPLOAD_ROUTE, () => buildRefusal(409, 'photo_limit_reached'));
  const [photoId] = await app.addPhotos(place.id, PHOTO_URIS);
  await advanceTime();
  app.services.network.stubRoute(UPLOAD_ROUTE, acceptRequest);

  await app.retryPhoto(photoId);
  await advanceTime();

  expect(listWrites(app.services)).toHaveLength(2);
  expect(app.getState().drafts).toEqual([]);
});

test('an upload whose file is missing fails instead of blocking the queue', async () => {
  const app = await startSignedIn({ places: [place] }, { isOnline: false });
  await app.addPhotos(place.id, PHOTO_URIS);
  app.services.photoStorage.uris.clear();

  app.services.network.setOnline(true);
  await advanceTime();

  expect(app.getState().drafts).toMatchObject([{ errorCode: 'photo_file_missing' }]);
});
