import { createFakeSyncServices } from '@test/fakes/syncServices';
import {
  createAccount,
  createPlace,
  getApiUrl,
  makeFriends,
  recommendPlace,
  sharePlace,
} from '@test/server/accounts';
import { startStore } from '@test/startStore';
import { waitFor } from '@testing-library/react-native';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
/** Below the poll interval of 60 s, so no poll can deliver what the socket should. */
const WAIT_OPTIONS = { timeout: 30_000 };

let owner;
let friend;

beforeAll(async () => {
  [owner, friend] = await Promise.all([createAccount('Aino'), createAccount('Mikko')]);
  await makeFriends(owner, friend);
});

/** Resolves once the socket is ready and the pull that follows has finished. */
async function startDevice({ user, token }, clockOffsetMs = 0) {
  const services = createFakeSyncServices({ apiUrl: getApiUrl(), signedIn: { me: user, token } });
  let isSocketReady = false;
  const app = await startStore({
    ...services,
    getCurrentTime: () => Date.now() + clockOffsetMs,
    openSocket(url) {
      const socket = services.openSocket(url);
      socket.addEventListener?.('message', () => (isSocketReady = true));
      return socket;
    },
  });
  await waitFor(() => expect(isSocketReady).toBe(true), WAIT_OPTIONS);
  await app.refreshData();
  return {
    ...app,
    getPlace: ({ id }) => app.getState().placesById.get(id),
    disableNetwork: () => services.network.setOnline(false),
    async restoreNetwork() {
      services.network.setOnline(true);
      await app.refreshData();
    },
  };
}

describe('an offline edit that is older than another device’s', () => {
  let phoneState;
  let place;

  beforeAll(async () => {
    place = await sharePlace(owner, await createPlace(owner, { name: 'Löyly' }), friend);
    const [phone, laptop] = [await startDevice(owner), await startDevice(owner)];
    phone.disableNetwork();
    await phone.editPlace(place.id, { notes: 'Older' });
    await laptop.makePlacePrivate(place.id);
    await laptop.refreshData();
    await laptop.editPlace(place.id, { notes: 'Newer' });
    await laptop.refreshData();

    await phone.restoreNetwork();

    phoneState = phone.getState();
  });

  test('is replaced by the newer one', () => {
    expect(phoneState.placesById.get(place.id).notes).toBe('Newer');
  });

  test('is reported', () => {
    expect(phoneState.notices).toEqual([{ type: 'staleEdit', placeName: 'Löyly' }]);
  });

  test('does not share the place again', () => {
    expect(phoneState.placesById.get(place.id).sharedWith).toEqual([]);
  });
});

test('a clock that is a year ahead does not lock the place', async () => {
  const place = await createPlace(owner, { name: 'Löyly' });
  const [phone, laptop] = [await startDevice(owner, YEAR_MS), await startDevice(owner)];
  laptop.disableNetwork();
  await phone.editPlace(place.id, { notes: 'From the future' });
  await phone.refreshData();

  await laptop.editPlace(place.id, { notes: 'From the present' });
  await laptop.restoreNetwork();

  expect(laptop.getPlace(place).notes).toBe('From the present');
});

test('a place deleted on another device stays deleted after an offline edit', async () => {
  const place = await createPlace(owner, { name: 'Löyly' });
  const [phone, laptop] = [await startDevice(owner), await startDevice(owner)];
  phone.disableNetwork();
  await phone.editPlace(place.id, { notes: 'Book ahead' });
  await laptop.deletePlace(place.id);
  await laptop.refreshData();

  await phone.restoreNetwork();

  expect(phone.getPlace(place)).toBeUndefined();
  expect(phone.getState().notices).toEqual([{ type: 'placeDeleted', placeName: 'Löyly' }]);
});

test('a recommendation reaches an open app over the socket', async () => {
  const place = await createPlace(owner, { name: 'Löyly' });
  const phone = await startDevice(friend);

  await recommendPlace(owner, place, friend, 'Go at sunset');

  await waitFor(
    () => expect(phone.getState().notices).toMatchObject([{ placeName: 'Löyly' }]),
    WAIT_OPTIONS,
  );
});
