import { buildPlace, buildRecommendation, VIEWER_ID } from '@test/factories';
import { acceptRequest, buildRefusal, listWrites } from '@test/requests';
import { startSignedIn, startStore } from '@test/startStore';
import { advanceTime, installFakeTimers } from '@test/timers';

installFakeTimers();

const NEW_PLACE = { name: 'Löyly', categoryId: 'sight', lat: 60.15, lng: 24.93 };
const OFFLINE = { isOnline: false };
const place = buildPlace();
const friendsPlace = buildPlace({ name: 'Kahvila', ownerId: 'friend' });

describe('offline', () => {
  test('shows a write at once, as pending', async () => {
    const app = await startSignedIn({ places: [place] }, OFFLINE);

    await app.editPlace(place.id, { notes: 'Book ahead' });

    expect(app.getState().placesById.get(place.id).notes).toBe('Book ahead');
    expect(app.getState().pendingPlaceIds).toEqual(new Set([place.id]));
  });

  test('keeps the writes across a restart and replays them in order', async () => {
    const app = await startSignedIn({ places: [place] }, OFFLINE);
    await app.editPlace(place.id, { notes: 'Book ahead' });
    await app.sharePlace(place.id, ['friend']);
    await app.removeLikeIn([place.id]);
    app.stopSync();

    const { services } = await startStore(app.services);
    services.network.stubRoute('(PATCH|PUT|DELETE) /places/.*', acceptRequest);
    services.network.setOnline(true);
    await advanceTime();

    expect(listWrites(services)).toEqual([
      `PATCH /places/${place.id}`,
      `PUT /places/${place.id}/shares/friend`,
      `DELETE /places/${place.id}/like-in`,
    ]);
  });

  test('applies a read mark to the cached recommendation', async () => {
    const recommendation = buildRecommendation();
    const app = await startSignedIn({ recommendations: [recommendation] }, OFFLINE);

    await app.markRecommendationsRead([recommendation.id]);

    expect(app.getState().recommendations).toEqual([{ ...recommendation, read: true }]);
  });

  test('counts a repeated like-in once and keeps its note', async () => {
    const app = await startSignedIn({ places: [friendsPlace] }, OFFLINE);

    await app.likeIn([friendsPlace.id], 'Try the buns');
    await app.likeIn([friendsPlace.id]);

    expect(app.getState().places[0]).toMatchObject({
      likeInCount: 2,
      likeIns: [{ userId: VIEWER_ID, note: 'Try the buns' }, { userId: 'friend' }],
    });
  });

  test('preserves the identity of other places', async () => {
    const app = await startSignedIn({ places: [place, friendsPlace] }, OFFLINE);
    await app.editPlace(place.id, { notes: 'Book ahead' });
    const editedPlace = app.getState().placesById.get(place.id);

    await app.likeIn([friendsPlace.id]);

    expect(app.getState().placesById.get(place.id)).toBe(editedPlace);
  });

  test('splits a bulk share into requests of 500 places', async () => {
    const app = await startSignedIn({}, OFFLINE);

    await app.sharePlaces(
      'friend',
      Array.from({ length: 501 }, (_, index) => `place-${index}`),
    );

    const { outboxEntries } = app.getState();
    expect(outboxEntries.map(({ operation }) => operation.placeIds.length)).toEqual([500, 1]);
  });
});

describe('retries', () => {
  test.each([429, 502, 503, 504])('never drops a write that gets %i', async (status) => {
    const app = await startSignedIn({ places: [place] });
    app.services.network.stubRoute('DELETE /places/{id}', () =>
      buildRefusal(status, 'rate_limited'),
    );

    await app.deletePlace(place.id);
    await advanceTime(300_000);

    expect(listWrites(app.services).length).toBeGreaterThan(5);
    expect(app.getState().outboxEntries).toMatchObject([{ status: 'pending' }]);
  });

  test('repeats the Idempotency-Key', async () => {
    const app = await startSignedIn();
    const keys = [];
    app.services.network.stubRoute('POST /places', ({ headers }) => {
      if (keys.push(headers['idempotency-key']) === 1) throw new Error('Connection reset');
      return acceptRequest();
    });

    await app.createPlace(NEW_PLACE);
    await advanceTime(1000);

    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('counts already_applied as success', async () => {
    const app = await startSignedIn();
    app.services.network.stubRoute('POST /places', () => buildRefusal(409, 'already_applied'));

    await app.createPlace(NEW_PLACE);
    await advanceTime();

    expect(app.getState()).toMatchObject({ outboxEntries: [], notices: [] });
  });

  test('waits for Retry-After', async () => {
    const app = await startSignedIn({ places: [place] });
    app.services.network.stubRoute('DELETE /places/{id}', () => ({
      ...buildRefusal(429, 'rate_limited'),
      headers: { 'Retry-After': '40' },
    }));

    await app.deletePlace(place.id);
    await advanceTime(39_000);

    expect(listWrites(app.services)).toHaveLength(1);
  });

  test('stops retrying at the fifth 500', async () => {
    const app = await startSignedIn();
    app.services.network.stubRoute('POST /places', () => buildRefusal(500, 'internal_error'));

    await app.createPlace(NEW_PLACE);
    await advanceTime(120_000);

    expect(listWrites(app.services)).toHaveLength(5);
    expect(app.getState().drafts).toMatchObject([{ errorCode: 'internal_error' }]);
  });

  test('keeps an accepted write on screen when the pull after it fails', async () => {
    const app = await startSignedIn();
    app.services.network.stubRoute('POST /places', acceptRequest);
    app.services.network.stubRoute('GET /places/versions', () => ({ status: 503 }));
    await app.createPlace(NEW_PLACE);
    await advanceTime();
    app.stopSync();

    const restarted = await startStore(app.services);

    expect(restarted.getState().places).toMatchObject([NEW_PLACE]);
    expect(restarted.getState().pendingPlaceIds.size).toBe(0);
  });
});

describe('refusals', () => {
  test('rolls back a refused write with a notice', async () => {
    const app = await startSignedIn({ places: [place] });
    app.services.network.stubRoute('PUT .*/shares/.*', () => buildRefusal(409, 'not_friends'));

    await app.sharePlace(place.id, ['friend']);
    await advanceTime();

    expect(app.getState()).toMatchObject({
      places: [{ sharedWith: [] }],
      notices: [{ type: 'refusal', errorCode: 'not_friends', placeName: place.name }],
    });
  });

  test('sends the write that follows a refused one', async () => {
    const app = await startSignedIn({ places: [place] });
    app.services.network.stubRoute('PUT .*/shares/.*', () => buildRefusal(409, 'not_friends'));

    await app.sharePlace(place.id, ['friend']);
    await app.removeLikeIn([place.id]);
    await advanceTime();

    expect(listWrites(app.services).at(-1)).toBe(`DELETE /places/${place.id}/like-in`);
  });

  test('shows the newer record and a notice after a stale edit', async () => {
    const app = await startSignedIn({ places: [place] });
    app.services.serverData.places = [{ ...place, notes: 'Newer', version: '2' }];
    app.services.network.stubRoute('PATCH /places/{id}', () => buildRefusal(409, 'stale_edit'));

    await app.editPlace(place.id, { notes: 'Older' });
    await advanceTime();

    expect(app.getState()).toMatchObject({
      places: [{ notes: 'Newer' }],
      notices: [{ type: 'staleEdit' }],
      drafts: [],
    });
  });

  test.each([
    [404, 'place_not_found'],
    [403, 'not_place_owner'],
  ])('removes the place after %i %s, without waiting for a pull', async (status, code) => {
    const app = await startSignedIn({ places: [friendsPlace] });
    app.services.network.stubRoute('GET /places/versions', () => ({ status: 503 }));
    app.services.network.stubRoute('PUT .*/like-in', () => buildRefusal(status, code));

    await app.likeIn([friendsPlace.id]);
    await advanceTime();

    expect(app.getState()).toMatchObject({
      places: [],
      notices: [{ type: 'noLongerShared', placeName: 'Kahvila' }],
    });
  });

  test.each([
    ["a proxy's 403", { status: 403, body: 'Blocked' }],
    ['a 404 for the route', buildRefusal(404, 'not_found')],
  ])('keeps an edit as a draft after %s', async (_, response) => {
    const app = await startSignedIn({ places: [place] });
    app.services.network.stubRoute('PATCH /places/{id}', () => response);

    await app.editPlace(place.id, { notes: 'Book ahead' });
    await advanceTime();

    expect(app.getState()).toMatchObject({ places: [place], drafts: [{ placeName: place.name }] });
  });

  test('saves a place as Other when its new category is refused', async () => {
    const app = await startSignedIn({}, OFFLINE);
    const categoryId = await app.createCategory({ name: 'Sauna', icon: 'hot-tub' });
    await app.createPlace({ ...NEW_PLACE, categoryId });
    const { network } = app.services;
    network.stubRoute('POST /categories', () => buildRefusal(409, 'category_limit_reached'));

    network.setOnline(true);
    await advanceTime();

    expect(network.requests.find(({ path }) => path === '/places').body.categoryId).toBe('other');
  });
});

test('orders edits after the cached version when the device clock is behind', async () => {
  jest.setSystemTime(new Date('2001-01-01T00:00:00Z'));
  const cachedPlace = buildPlace({ updatedAt: '2025-06-01T12:00:00Z' });
  const app = await startSignedIn({ places: [cachedPlace] }, OFFLINE);

  await Promise.all([
    app.editPlace(cachedPlace.id, { notes: 'First' }),
    app.editPlace(cachedPlace.id, { notes: 'Second' }),
  ]);

  expect(app.getState().outboxEntries.map(({ operation }) => operation.updatedAt)).toEqual([
    '2025-06-01T12:00:00.001Z',
    '2025-06-01T12:00:00.002Z',
  ]);
});
