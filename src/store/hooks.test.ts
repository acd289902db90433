import { buildPlace } from '@test/factories';
import { createFakeSyncServices } from '@test/fakes/syncServices';
import { buildRefusal } from '@test/requests';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';

import {
  StoreProvider,
  useActions,
  useLoadStatus,
  useLocalPhotoUri,
  usePhotoUploads,
  usePlace,
  useRequestedPlace,
  useSession,
} from '.';

const place = buildPlace();

function SignedInOnly({ children }) {
  return useSession().status === 'signedIn' ? children : null;
}

async function renderStoreHook(useValue, services) {
  const wrapper = ({ children }) =>
    createElement(StoreProvider, { services }, createElement(SignedInOnly, null, children));
  const { result } = await renderHook(() => ({ value: useValue(), actions: useActions() }), {
    wrapper,
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  return result;
}

describe('useRequestedPlace', () => {
  const useStatus = () => useRequestedPlace(place.id).status;

  test('fetches a place that is newer than the cache', async () => {
    const services = createFakeSyncServices({ signedIn: {} });
    services.serverData.places = [place];

    const result = await renderStoreHook(useStatus, services);

    await waitFor(() => expect(result.current.value).toBe('available'));
  });

  test('reports a place that the server does not list as unavailable', async () => {
    const result = await renderStoreHook(useStatus, createFakeSyncServices({ signedIn: {} }));

    await waitFor(() => expect(result.current.value).toBe('unavailable'));
  });

  test('reports an error, not lost access, when the server cannot be asked', async () => {
    const services = createFakeSyncServices({ signedIn: {}, isOnline: false });

    const result = await renderStoreHook(useStatus, services);

    await waitFor(() => expect(result.current.value).toBe('error'));
  });

  test('reports a place that is unshared while open as unavailable', async () => {
    const services = createFakeSyncServices({ signedIn: { places: [place] } });
    const result = await renderStoreHook(useStatus, services);
    services.serverData.places = [];

    await act(() => result.current.actions.refreshData());

    expect(result.current.value).toBe('unavailable');
  });
});

test('useLoadStatus reports an error when the first pull fails', async () => {
  const services = createFakeSyncServices({ signedIn: {} });
  services.keyValueStorage.values.clear();
  services.network.stubRoute('GET /places/versions', () => ({ status: 503 }));

  const result = await renderStoreHook(useLoadStatus, services);

  await waitFor(() => expect(result.current.value).toBe('error'));
});

test('useLocalPhotoUri gives the local copy of a queued photo', async () => {
  const services = createFakeSyncServices({ signedIn: { places: [place] }, isOnline: false });
  const result = await renderStoreHook(
    () => useLocalPhotoUri(usePlace(place.id).photoIds[0]),
    services,
  );

  await act(() => result.current.actions.addPhotos(place.id, ['file:///photo.jpg']));

  await waitFor(() => expect(result.current.value).toBe('file:///photo.jpg'));
});

test('usePhotoUploads gives the reason for a refused upload', async () => {
  const services = createFakeSyncServices({ signedIn: { places: [place] } });
  services.network.stubRoute('PUT .*/photos/.*', () => buildRefusal(409, 'photo_limit_reached'));
  const result = await renderStoreHook(() => usePhotoUploads(place.id), services);

  await act(() => result.current.actions.addPhotos(place.id, ['file:///photo.jpg']));

  await waitFor(() =>
    expect(result.current.value).toMatchObject([
      { status: 'failed', errorMessage: 'A place can have up to 6 photos.' },
    ]),
  );
});
