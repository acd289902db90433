import { buildPlace } from '@test/factories';
import { acceptRequest, buildRefusal, listWrites } from '@test/requests';
import { startSignedIn } from '@test/startStore';
import { advanceTime, installFakeTimers } from '@test/timers';

installFakeTimers();

const place = buildPlace();
const otherPlace = buildPlace();

/** Starts with a refused edit of `place`, against a server that accepts every later write. */
async function startWithRefusedEdit() {
  const app = await startSignedIn({ places: [place, otherPlace] });
  const { network } = app.services;
  network.stubRoute('PATCH /places/{id}', () => buildRefusal(422, 'invalid_request'));
  await app.editPlace(place.id, { name: 'Refused name', notes: 'Refused notes' });
  await advanceTime();
  network.stubRoute('(PATCH|PUT|DELETE) .*', acceptRequest);
  network.stubRoute('POST /(recommendations|friends/.*)', acceptRequest);
  network.requests.length = 0;
  return { ...app, draftId: app.getState().drafts[0].id };
}

test('a refused edit is rolled back and kept as a draft', async () => {
  const app = await startWithRefusedEdit();

  expect(app.getState().placesById.get(place.id)).toEqual(place);
  expect(app.getState().drafts).toMatchObject([
    { operation: { fields: { name: 'Refused name' } } },
  ]);
});

test("a draft holds back its place's shares and uploads only", async () => {
  const app = await startWithRefusedEdit();

  await app.sharePlace(place.id, ['friend']);
  await app.addPhotos(place.id, ['file:///photo.jpg']);
  await app.sharePlace(otherPlace.id, ['friend']);
  await advanceTime();

  expect(listWrites(app.services)).toEqual([`PUT /places/${otherPlace.id}/shares/friend`]);
});

test('a bulk share is sent without the held place', async () => {
  const app = await startWithRefusedEdit();

  await app.sharePlaces('friend', [place.id, otherPlace.id]);
  await advanceTime();

  const request = app.services.network.requests.find(({ path }) => path.startsWith('/friends/'));
  expect(request.body).toEqual({ placeIds: [otherPlace.id] });
  expect(app.getState().drafts).toMatchObject([{ heldCount: 1 }]);
});

test('resending a draft sends it and then what it held back', async () => {
  const app = await startWithRefusedEdit();
  await app.sharePlace(place.id, ['friend']);

  await app.resendDraft(app.draftId);
  await advanceTime();

  expect(listWrites(app.services)).toEqual([
    `PATCH /places/${place.id}`,
    `PUT /places/${place.id}/shares/friend`,
  ]);
});

test.each([
  ['share', (app) => app.sharePlace(place.id, ['friend'])],
  ['bulk share', (app) => app.sharePlaces('friend', [place.id])],
  ['recommendation', (app) => app.recommendPlace(place.id, ['friend'])],
])('an unshare is sent at once, and a held %s never reverses it', async (_, queueShare) => {
  const app = await startWithRefusedEdit();
  await queueShare(app);
  await app.unsharePlace(place.id, ['friend']);
  await advanceTime();

  await app.resendDraft(app.draftId);
  await advanceTime();

  expect(listWrites(app.services)).toEqual([
    `DELETE /places/${place.id}/shares/friend`,
    `PATCH /places/${place.id}`,
  ]);
});

test('a later edit replaces the same fields in a draft', async () => {
  const app = await startWithRefusedEdit();

  await app.editPlace(place.id, { name: 'Corrected name' });
  await advanceTime();

  expect(app.getState().drafts[0].operation.fields).toEqual({ notes: 'Refused notes' });
});

test('resending an edit does not make a later unsent edit stale', async () => {
  const app = await startWithRefusedEdit();
  app.services.network.setOnline(false);
  await app.editPlace(place.id, { city: 'Espoo' });
  await advanceTime(5000);

  await app.resendDraft(app.draftId);

  const [resentTime, laterTime] = app
    .getState()
    .outboxEntries.map(({ operation }) => Date.parse(operation.updatedAt));
  expect(laterTime).toBeGreaterThan(resentTime);
});

test('deleting a place discards its draft', async () => {
  const app = await startWithRefusedEdit();

  await app.deletePlace(place.id);
  await advanceTime();

  expect(app.getState().outboxEntries).toEqual([]);
});

test('discarding a refused create discards its photos and shares', async () => {
  const app = await startSignedIn();
  app.services.network.stubRoute('POST /places', () => buildRefusal(409, 'place_limit_reached'));
  await app.createPlace(
    { name: 'Löyly', categoryId: 'sight', lat: 60.15, lng: 24.93 },
    { friendIds: ['friend'], photoUris: ['file:///photo.jpg'] },
  );
  await advanceTime();

  await app.discardDraft(app.getState().drafts[0].id);
  await advanceTime();

  expect(listWrites(app.services)).toEqual(['POST /places']);
  expect(app.getState().outboxEntries).toEqual([]);
  expect(app.services.photoStorage.uris.size).toBe(0);
});

test('a draft with an unknown category is resent as Other', async () => {
  const app = await startSignedIn({ places: [place] });
  app.services.network.stubRoute('PATCH /places/{id}', () => buildRefusal(422, 'unknown_category'));
  await app.editPlace(place.id, { categoryId: 'missing' });
  await advanceTime();
  app.services.network.setOnline(false);

  await app.resendDraft(app.getState().drafts[0].id);

  expect(app.getState().places[0].categoryId).toBe('other');
});
