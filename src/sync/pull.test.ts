import { buildCategory, buildPlace, buildRecommendation, VIEWER_ID } from '@test/factories';
import { startSignedIn, startStore } from '@test/startStore';
import { advanceTime, installFakeTimers } from '@test/timers';

installFakeTimers();

const place = buildPlace();
const otherPlace = buildPlace();
const recommendation = buildRecommendation();

function listRequests({ services }, path) {
  return services.network.requests.filter((request) => request.path === path);
}

async function startWithSocket(signedIn = {}) {
  const app = await startSignedIn(signedIn);
  const socket = app.services.network.sockets.at(-1);
  socket.receiveMessage({ type: 'ready' });
  await advanceTime();
  app.services.network.requests.length = 0;
  return { ...app, socket };
}

function stubUnchangedList({ services }, route, body) {
  services.network.stubRoute(route, ({ headers }) =>
    headers['if-none-match'] ? { status: 304 } : { body, headers: { ETag: '"1"' } },
  );
}

async function startWithTaggedRecommendations(recommendations) {
  const app = await startWithSocket();
  stubUnchangedList(app, 'GET /recommendations', recommendations);
  await app.refreshData();
  return app;
}

describe('pull', () => {
  test('fetches only the changed places', async () => {
    const app = await startSignedIn({ places: [place, otherPlace] });
    app.services.serverData.places = [{ ...place, version: '2' }, otherPlace];

    await app.refreshData();

    expect(listRequests(app, '/places/batch-get')).toMatchObject([{ body: { ids: [place.id] } }]);
  });

  test('removes a place that is no longer listed, from storage too', async () => {
    const app = await startSignedIn({ places: [place, otherPlace] });
    app.services.serverData.places = [otherPlace];
    await app.refreshData();
    app.stopSync();
    app.services.network.setOnline(false);

    const restarted = await startStore(app.services);

    expect(restarted.getState().places).toEqual([otherPlace]);
  });

  test('renders and writes nothing when nothing changed', async () => {
    const app = await startSignedIn({ places: [place] });
    const { places, friends, categories, recommendations } = app.getState();
    app.services.keyValueStorage.writtenKeys.length = 0;

    await app.refreshData();

    for (const [name, value] of Object.entries({ places, friends, categories, recommendations })) {
      expect(app.getState()[name]).toBe(value);
    }
    expect(app.services.keyValueStorage.writtenKeys).toEqual([]);
  });

  test('rewrites one bucket when one of 1,000 places changes', async () => {
    const places = Array.from({ length: 1000 }, () => buildPlace());
    const app = await startSignedIn({ places });
    app.services.keyValueStorage.writtenKeys.length = 0;
    places[0] = { ...places[0], likeInCount: 2, version: '2' };

    await app.refreshData();

    const { writtenKeys, values } = app.services.keyValueStorage;
    expect(writtenKeys).toHaveLength(1);
    expect(JSON.parse(values.get(writtenKeys[0])).length).toBeLessThan(10);
  });

  test('shows each batch as it arrives', async () => {
    const app = await startSignedIn();
    const places = Array.from({ length: 501 }, () => buildPlace());
    app.services.serverData.places = places;
    app.services.network.stubRoute('POST /places/batch-get', ({ body }) =>
      body.ids.length === 500 ? { body: places.slice(0, 500) } : new Promise(() => {}),
    );

    void app.refreshData();
    await advanceTime();

    expect(app.getState().places).toHaveLength(500);
  });

  test('keeps the cached recommendations on a 304', async () => {
    const app = await startWithTaggedRecommendations([recommendation]);

    await expect(app.refreshData()).resolves.toBe(true);

    expect(listRequests(app, '/recommendations').at(-1).headers['if-none-match']).toBe('"1"');
    expect(app.getState().recommendations).toEqual([recommendation]);
  });

  test('sends no ETag for recommendations that an event has changed', async () => {
    const app = await startWithTaggedRecommendations([]);
    app.services.serverData.recommendations = [recommendation];
    app.socket.receiveMessage({ type: 'recommendation.created', id: recommendation.id });
    await advanceTime();

    await app.refreshData();

    expect(listRequests(app, '/recommendations').at(-1).headers['if-none-match']).toBeUndefined();
  });

  test('keeps the cached places on a 304', async () => {
    const app = await startSignedIn({ places: [place] });
    stubUnchangedList(app, 'GET /places/versions', [place]);
    await app.refreshData();

    await expect(app.refreshData()).resolves.toBe(true);

    expect(listRequests(app, '/places/versions').at(-1).headers['if-none-match']).toBe('"1"');
    expect(app.getState().places).toEqual([place]);
  });

  test('fetches the place of a recommendation that is newer than the versions', async () => {
    const app = await startSignedIn();
    const recommendations = [buildRecommendation({ placeId: place.id })];
    Object.assign(app.services.serverData, { places: [place], recommendations });
    app.services.network.stubRoute('GET /places/versions', () => ({ body: [] }));

    await app.refreshData();

    expect(app.getState()).toMatchObject({ places: [place], recommendations });
  });

  test('refetches a corrupt bucket', async () => {
    const app = await startSignedIn({ places: [place] });
    app.stopSync();
    const { values } = app.services.keyValueStorage;
    values.set(
      [...values.keys()].find((key) => key.includes('places:')),
      '[{"id":',
    );

    const restarted = await startStore(app.services);
    await restarted.refreshData();

    expect(restarted.getState().places).toEqual([place]);
  });

  test('runs when the app returns to the foreground', async () => {
    const app = await startSignedIn();

    app.services.enterForeground();
    await advanceTime();

    expect(listRequests(app, '/places/versions')).toHaveLength(1);
  });

  test('reports offline while the server does not answer', async () => {
    const app = await startSignedIn();
    app.services.network.interceptor = () => Promise.reject(new Error('Connection refused'));

    await app.refreshData();

    expect(app.getState().isOnline).toBe(false);
  });
});

describe('events', () => {
  test('fetch just their record', async () => {
    const app = await startWithSocket({ places: [place] });
    app.services.serverData.places = [{ ...place, likeInCount: 2, version: '2' }];

    app.socket.receiveMessage({ type: 'like.changed', id: place.id });
    await advanceTime();

    expect(app.services.network.requests).toMatchObject([{ path: '/places/batch-get' }]);
    expect(app.getState().places).toMatchObject([{ likeInCount: 2 }]);
  });

  test("fetch the custom category of a friend's new place", async () => {
    const app = await startWithSocket();
    const category = buildCategory({ ownerId: 'friend' });
    const sharedPlace = buildPlace({ ownerId: 'friend', categoryId: category.id });
    Object.assign(app.services.serverData, { categories: [category], places: [sharedPlace] });

    app.socket.receiveMessage({ type: 'place.updated', id: sharedPlace.id });
    await advanceTime();

    expect(app.getState().categoriesById.get(category.id)).toEqual(category);
  });

  test('update the recommendation of a removed place', async () => {
    const placeRecommendation = buildRecommendation({ placeId: place.id });
    const app = await startWithSocket({ places: [place], recommendations: [placeRecommendation] });
    const recommendations = [{ ...placeRecommendation, placeId: null }];
    Object.assign(app.services.serverData, { places: [], recommendations });

    app.socket.receiveMessage({ type: 'place.removed', id: place.id });
    await advanceTime();

    expect(app.getState()).toMatchObject({ places: [], recommendations });
  });

  test('fetch a read mark from another device', async () => {
    const app = await startWithSocket({ recommendations: [recommendation] });
    app.services.serverData.recommendations = [{ ...recommendation, read: true }];

    app.socket.receiveMessage({ type: 'inbox.changed', id: VIEWER_ID });
    await advanceTime();

    expect(app.getState().recommendations).toMatchObject([{ read: true }]);
  });

  test('announce a new recommendation with its place', async () => {
    const app = await startWithSocket();
    const placeRecommendation = buildRecommendation({ placeId: place.id });
    Object.assign(app.services.serverData, {
      places: [place],
      recommendations: [placeRecommendation],
    });

    app.socket.receiveMessage({ type: 'recommendation.created', id: placeRecommendation.id });
    await advanceTime();

    expect(app.getState().notices).toEqual([
      { type: 'recommendation', recommendation: placeRecommendation, placeName: place.name },
    ]);
  });
});

describe('socket', () => {
  test('polls every 60 s while it is up', async () => {
    const app = await startWithSocket();

    await advanceTime(120_000);

    expect(listRequests(app, '/places/versions')).toHaveLength(2);
  });

  test('polls every 15 s while it is down', async () => {
    const app = await startWithSocket();

    app.socket.closeFromServer();
    await advanceTime(60_000);

    expect(listRequests(app, '/places/versions')).toHaveLength(4);
  });

  test('is replaced when the app returns to the foreground', async () => {
    const app = await startWithSocket();

    app.services.enterForeground();

    expect(app.services.network.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  test('reconnects with growing delays', async () => {
    const app = await startWithSocket();
    const { sockets } = app.services.network;
    const random = jest.spyOn(Math, 'random').mockReturnValue(1);
    const delays = [];

    for (let attempt = 0; attempt < 7; attempt += 1) {
      const disconnectTime = Date.now();
      sockets.at(-1).closeFromServer();
      while (sockets.at(-1).isClosed) await advanceTime(1000);
      delays.push((Date.now() - disconnectTime) / 1000);
    }

    random.mockRestore();
    expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });
});
