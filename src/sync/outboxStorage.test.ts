import { buildPlace } from '@test/factories';
import { acceptRequest, listWrites } from '@test/requests';
import { startSignedIn, startStore } from '@test/startStore';
import { advanceTime, installFakeTimers } from '@test/timers';

installFakeTimers();

const NEW_PLACE = { name: 'Löyly', categoryId: 'sight', lat: 60.15, lng: 24.93 };
const OFFLINE = { isOnline: false };
const place = buildPlace();

describe('full storage', () => {
  test('tells the caller and the user, and keeps the earlier writes', async () => {
    const app = await startSignedIn({ places: [place] }, OFFLINE);
    await app.editPlace(place.id, { notes: 'Saved' });
    app.services.keyValueStorage.isFull = true;

    const isSaved = await app.editPlace(place.id, { notes: 'Not saved' });

    expect(isSaved).toBe(false);
    expect(app.getState()).toMatchObject({
      places: [{ notes: 'Saved' }],
      notices: [{ type: 'storageFull' }],
    });
  });

  test('still sends each queued write, once', async () => {
    const app = await startSignedIn({ places: [place] }, OFFLINE);
    await app.sharePlace(place.id, ['first', 'second']);
    app.services.keyValueStorage.isFull = true;
    app.services.network.stubRoute('PUT .*/shares/.*', acceptRequest);

    app.services.network.setOnline(true);
    await advanceTime(60_000);

    expect(listWrites(app.services)).toHaveLength(2);
    expect(app.getState().outboxEntries).toEqual([]);
  });

  test('leaves no photo file of a place that was not saved', async () => {
    const app = await startSignedIn({}, OFFLINE);
    app.services.keyValueStorage.isFull = true;

    const placeId = await app.createPlace(NEW_PLACE, { photoUris: ['file:///photo.jpg'] });

    expect(placeId).toBeNull();
    expect(app.services.photoStorage.uris.size).toBe(0);
  });
});

describe('two tabs', () => {
  async function createPlaceInEachTab() {
    const firstTab = await startSignedIn({}, OFFLINE);
    const secondTab = await startStore(firstTab.services.openTab());
    await Promise.all([firstTab.createPlace(NEW_PLACE), secondTab.createPlace(NEW_PLACE)]);
    await advanceTime();
    return [firstTab, secondTab];
  }

  test("show each other's queued writes", async () => {
    const tabs = await createPlaceInEachTab();

    expect(tabs.map((tab) => tab.getState().places.length)).toEqual([2, 2]);
  });

  test('send each write once', async () => {
    const [{ services }] = await createPlaceInEachTab();
    services.network.stubRoute('POST /places', acceptRequest);

    services.network.setOnline(true);
    await advanceTime();

    expect(listWrites(services)).toEqual(['POST /places', 'POST /places']);
  });
});
