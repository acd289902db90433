/** Runs seeded random writes over a failing network, and compares the result with a model. */
import { unwrapResponse } from '@/api/client';
import { createFakeSyncServices } from '@test/fakes/syncServices';
import { createAccount, getApiUrl, makeFriends } from '@test/server/accounts';
import { startStore } from '@test/startStore';
import { waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 3);
const STEP_COUNT = 60;
const DRAIN_TIMEOUT_MS = 30_000;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Returns a function that picks one of its `options`, from a sequence fixed by `seed`. */
function createPicker(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5000 });
  let index = 0;
  return (options) => options[numbers[index++ % numbers.length] % options.length];
}

function createDevice({ user, token }) {
  return createFakeSyncServices({ apiUrl: getApiUrl(), signedIn: { me: user, token } });
}

function sortById(records) {
  return [...records].sort((left, right) => left.id.localeCompare(right.id));
}

/** Each write takes the app, a place of the model and a unique text, and updates both. */
function createWrites({ model, friendId, pickOption, deleteOnOtherDevice }) {
  const createPlace = async (app, _, name) => {
    const id = await app.createPlace({ name, categoryId: 'cafe', lat: 60.17, lng: 24.94 });
    const fields = { notes: null, photoIds: [], isShared: false, likeInNotes: [null] };
    model.set(id, { id, name, ...fields, messages: [] });
  };
  return [
    createPlace,
    createPlace,
    async (app, place, text) => {
      const changes = { [pickOption(['name', 'notes'])]: text };
      await app.editPlace(place.id, changes);
      Object.assign(place, changes);
    },
    async (app, place, note) => {
      const isLiked = pickOption([true, false]);
      await (isLiked ? app.likeIn([place.id], note) : app.removeLikeIn([place.id]));
      place.likeInNotes = isLiked ? [note] : [];
    },
    async (app, place) => {
      await pickOption([
        () => app.sharePlace(place.id, [friendId]),
        () => app.sharePlaces(friendId, [place.id]),
      ])();
      place.isShared = true;
    },
    async (app, place) => {
      await pickOption([
        () => app.unsharePlace(place.id, [friendId]),
        () => app.makePlacePrivate(place.id),
      ])();
      place.isShared = false;
    },
    async (app, place, message) => {
      await app.recommendPlace(place.id, [friendId], message);
      place.isShared = true;
      place.messages.push(message);
    },
    async (app, place) => {
      if (place.photoIds.length === 6) return;
      place.photoIds.push(...(await app.addPhotos(place.id, ['file:///photo.jpg'])));
    },
    async (app, place) => {
      const photoId = pickOption(place.photoIds);
      if (!photoId) return;
      const otherIds = place.photoIds.filter((id) => id !== photoId);
      const isRemoval = pickOption([true, false]);
      await (isRemoval ? app.removePhoto : app.setCoverPhoto)(place.id, photoId);
      place.photoIds = isRemoval ? otherIds : [photoId, ...otherIds];
    },
    async (app, place) => {
      const isDeleted = await pickOption([app.deletePlace, deleteOnOtherDevice])(place.id);
      if (isDeleted) model.delete(place.id);
    },
  ];
}

function injectFaults(network, pickOption, killApp) {
  const faults = [...Array(12).fill(null), 'request', 'response', 'response', 'gateway', 'kill'];
  network.interceptor = async (_request, forwardRequest) => {
    const fault = pickOption(faults);
    if (fault === 'request') throw new Error('The request was dropped');
    if (fault === 'gateway') return new Response(null, { status: 502 });
    const response = await forwardRequest();
    if (fault === 'kill') killApp();
    if (fault) throw new Error('The response was dropped');
    return response;
  };
}

async function drainOutbox(app) {
  await waitFor(
    async () => {
      expect(await app.refreshData()).toBe(true);
      expect(app.getState().outboxEntries).toEqual([]);
    },
    { timeout: DRAIN_TIMEOUT_MS },
  );
}

/** Resolves, once every write has been sent, with the places of the model and of the device. */
async function runRandomWrites(seed) {
  const [owner, friend] = await Promise.all([createAccount('Aino'), createAccount('Mikko')]);
  await makeFriends(owner, friend);
  const pickOption = createPicker(seed);
  const model = new Map();
  const writes = createWrites({
    model,
    friendId: friend.user.id,
    pickOption,
    async deleteOnOtherDevice(placeId) {
      const params = { path: { place_id: placeId } };
      return (await owner.api.DELETE('/places/{place_id}', { params })).response.ok;
    },
  });
  let clockOffsetMs = 0;
  const device = { ...createDevice(owner), getCurrentTime: () => Date.now() + clockOffsetMs };
  let app = await startStore(device);
  let isKillable = false;
  let isKilled = false;
  injectFaults(device.network, createPicker(-seed), () => {
    if (!isKillable) return;
    app.stopSync();
    isKilled = true;
  });

  for (let step = 0; step < STEP_COUNT; step += 1) {
    clockOffsetMs = pickOption([0, 0, YEAR_MS, -YEAR_MS]);
    device.network.setOnline(pickOption([true, true, true, false]));
    const write = model.size === 0 ? writes[0] : pickOption(writes);
    await write(app, pickOption([...model.values()]), `Text ${step}`);
    isKillable = true;
    if (pickOption([true, false])) await app.refreshData();
    isKillable = false;
    if (pickOption([false, false, false, false, true]) || isKilled) {
      app.stopSync();
      isKilled = false;
      app = await startStore(device);
    }
  }
  device.network.interceptor = (_request, forwardRequest) => forwardRequest();
  device.network.setOnline(true);
  await drainOutbox(app);
  app.stopSync();

  device.network.setOnline(false);
  const persistedPlaces = sortById((await startStore(device)).getState().places);
  return { owner, friend, persistedPlaces, expectedPlaces: sortById(model.values()) };
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

describe.each(seeds)('with seed %i', (seed) => {
  let result;

  beforeAll(async () => {
    result = await runRandomWrites(seed);
  });

  test('the stored cache equals a fresh pull', async () => {
    const freshApp = await startStore(createDevice(result.owner));

    await freshApp.refreshData();

    expect(result.persistedPlaces).toEqual(sortById(freshApp.getState().places));
  });

  test('no write to a place is lost or duplicated', () => {
    expect(
      result.persistedPlaces.map(({ id, name, notes, photoIds, sharedWith, likeIns }) => ({
        id,
        name,
        notes,
        photoIds,
        isShared: sharedWith.length > 0,
        likeInNotes: likeIns.map(({ note }) => note),
      })),
    ).toEqual(result.expectedPlaces.map((place) => ({ ...place, messages: undefined })));
  });

  test('each recommendation arrives once', async () => {
    const inbox = await unwrapResponse(result.friend.api.GET('/recommendations'));

    expect(inbox.map(({ message }) => message).sort()).toEqual(
      result.expectedPlaces.flatMap(({ messages }) => messages).sort(),
    );
  });
});
