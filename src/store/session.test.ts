import { buildId, buildMe, buildPlace } from '@test/factories';
import { createFakeSyncServices } from '@test/fakes/syncServices';
import { buildRefusal, listWrites } from '@test/requests';
import { startSignedIn, startStore } from '@test/startStore';
import { advanceTime, installFakeTimers } from '@test/timers';

installFakeTimers();

const OFFLINE = { isOnline: false };
const me = buildMe();
const place = buildPlace();

/** Starts with a cached place and a queued edit, then has the server reject the token. */
async function startExpired() {
  const app = await startSignedIn({ places: [place] }, OFFLINE);
  await app.editPlace(place.id, { notes: 'Book ahead' });
  app.setPreference('nearbyRadiusMeters', 5000);
  app.services.network.stubRoute('PATCH /places/{id}', () => buildRefusal(401, 'unauthenticated'));
  app.services.network.setOnline(true);
  await advanceTime();
  app.services.network.setOnline(false);
  return app;
}

test('a cold start without a network restores the user and the cache', async () => {
  const app = await startStore(
    createFakeSyncServices({ signedIn: { places: [place] }, ...OFFLINE }),
  );

  expect(app.getState()).toMatchObject({ session: { status: 'signedIn', me }, places: [place] });
});

test('a token without cached data restores the user from the server', async () => {
  const services = createFakeSyncServices({ signedIn: {} });
  services.keyValueStorage.values.clear();

  const app = await startStore(services);

  expect(app.getState().session).toMatchObject({ status: 'signedIn', me });
});

test('a pull that started earlier does not undo a profile update', async () => {
  const app = await startSignedIn();
  app.services.network.stubRoute('GET /me', () => {
    app.updateMe({ ...me, displayName: 'New name' });
    return { body: me };
  });

  await app.refreshData();

  expect(app.getState().me.displayName).toBe('New name');
});

describe('an expired token', () => {
  test('signs out and hides the data', async () => {
    const app = await startExpired();

    expect(app.getState()).toMatchObject({
      session: { status: 'signedOut', isExpired: true },
      places: [],
    });
  });

  test('is also detected from the socket', async () => {
    const app = await startSignedIn();

    app.services.network.sockets.at(-1).closeFromServer(4401);
    await advanceTime();

    expect(app.getState().session).toEqual({ status: 'signedOut', isExpired: true });
  });

  test('keeps the cache, outbox and preferences for the same user', async () => {
    const app = await startExpired();

    await app.startSession({ token: 'new-token', user: me });

    expect(app.getState()).toMatchObject({
      places: [{ notes: 'Book ahead' }],
      outboxEntries: [{ status: 'pending' }],
      preferences: { nearbyRadiusMeters: 5000 },
    });
  });

  test('leaves nothing for another account to see or send', async () => {
    const app = await startExpired();

    await app.startSession({ token: 'other-token', user: buildMe({ id: buildId() }) });

    expect(app.getState()).toMatchObject({
      places: [],
      outboxEntries: [],
      preferences: { nearbyRadiusMeters: 1000 },
    });
    expect(app.services.imageCacheClearCount).toBe(1);
  });

  test('does not stop a sign-out from deleting the data', async () => {
    const app = await startExpired();

    await app.signOut();

    expect(app.services.keyValueStorage.values.size).toBe(0);
  });
});

describe('a deferred expiry', () => {
  async function startWithDeferredExpiry() {
    const app = await startSignedIn({ places: [place] });
    const onDeferred = jest.fn();
    const endDeferral = app.deferSessionExpiry(onDeferred);
    app.services.network.stubRoute('.*', () => buildRefusal(401, 'unauthenticated'));
    await app.refreshData();
    await advanceTime();
    return { ...app, onDeferred, endDeferral };
  }

  test('is reported once', async () => {
    const app = await startWithDeferredExpiry();

    await advanceTime(60_000);

    expect(app.onDeferred).toHaveBeenCalledTimes(1);
  });

  test('takes effect when the deferral ends', async () => {
    const app = await startWithDeferredExpiry();

    app.endDeferral();
    await advanceTime();

    expect(app.getState().session).toEqual({ status: 'signedOut', isExpired: true });
  });

  test('waits for the last of several deferrals', async () => {
    const app = await startWithDeferredExpiry();
    app.deferSessionExpiry(() => {});

    app.endDeferral();
    await advanceTime();

    expect(app.getState().session.status).toBe('signedIn');
  });

  test('keeps a write for the next sign-in', async () => {
    const app = await startWithDeferredExpiry();
    await app.editPlace(place.id, { notes: 'Book ahead' });
    app.endDeferral();
    await advanceTime();
    app.services.network.setOnline(false);

    await app.startSession({ token: 'new-token', user: me });

    expect(app.getState().outboxEntries).toMatchObject([{ status: 'pending' }]);
  });

  test('does not end a later session', async () => {
    const app = await startWithDeferredExpiry();
    app.services.network.setOnline(false);
    await app.startSession({ token: 'new-token', user: me });

    app.endDeferral();
    await advanceTime();

    expect(app.getState().session).toMatchObject({ status: 'signedIn', token: 'new-token' });
  });
});

describe('signing out', () => {
  test('deletes the token, cache, outbox, queued photos and cached images', async () => {
    const app = await startSignedIn({ places: [place] }, OFFLINE);
    await app.addPhotos(place.id, ['file:///photo.jpg']);

    await app.signOut();

    const { tokenStorage, keyValueStorage, photoStorage, imageCacheClearCount } = app.services;
    expect(tokenStorage.credentials).toBeNull();
    expect(keyValueStorage.values.size).toBe(0);
    expect(photoStorage.uris.size).toBe(0);
    expect(imageCacheClearCount).toBe(1);
  });

  test('keeps the device preferences', async () => {
    const app = await startSignedIn();
    app.setPreference('theme', 'dark');
    await app.signOut();
    app.stopSync();

    const restarted = await startStore(app.services);

    expect(restarted.getState().preferences.theme).toBe('dark');
  });

  test('ignores a response that arrives afterwards', async () => {
    const app = await startSignedIn();
    app.services.serverData.places = [place];
    app.services.network.stubRoute('POST /places/batch-get', async () => {
      await app.signOut();
      return { body: [place] };
    });

    await app.refreshData();

    expect(app.getState()).toMatchObject({ places: [], notices: [] });
    expect(app.services.keyValueStorage.values.size).toBe(0);
  });

  test('aborts a request in flight and leaves no timer', async () => {
    const app = await startSignedIn();
    app.services.network.stubRoute('GET /places/versions', () => new Promise(() => {}));
    void app.refreshData();
    await advanceTime();

    await app.signOut();
    await advanceTime();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('offline revokes the token when the connection returns, even after a restart', async () => {
    const app = await startSignedIn({}, OFFLINE);
    await app.signOut();
    app.stopSync();
    const { services } = await startStore(app.services);
    await advanceTime();
    services.network.stubRoute('DELETE /auth/session', () => ({ status: 204 }));

    services.network.setOnline(true);
    await advanceTime();

    expect(listWrites(services)).toEqual(['DELETE /auth/session']);
    expect(services.tokenStorage.signedOutTokens).toEqual([]);
  });

  test('signs out the other tabs', async () => {
    const firstTab = await startSignedIn({ places: [place] });
    const secondTab = await startStore(firstTab.services.openTab());

    await firstTab.signOut();
    await advanceTime();

    expect(secondTab.getState()).toMatchObject({ session: { status: 'signedOut' }, places: [] });
  });
});
