import 'fake-indexeddb/auto';

import { act, renderHook, waitFor } from '@testing-library/react-native';

import { clearImageCache, useCachedImageSource } from './imageCache.web';

const IMAGE_URL = 'https://api.example.com/photos/1';

let onlineListeners;

beforeEach(() => {
  onlineListeners = new Set();
  window.addEventListener = (_, listener) => onlineListeners.add(listener);
  window.removeEventListener = (_, listener) => onlineListeners.delete(listener);
  URL.createObjectURL = jest.fn(() => 'blob:image');
  URL.revokeObjectURL = jest.fn();
  global.fetch = jest.fn(async () => ({ ok: true, blob: async () => ({ size: 1 }) }));
});

afterEach(clearImageCache);

const renderImage = () => renderHook(() => useCachedImageSource(IMAGE_URL, 'token'));
const waitForImage = ({ result }) =>
  waitFor(() => expect(result.current).toEqual({ uri: 'blob:image' }));

test('views of the same image share one download', async () => {
  const hook = await renderHook(() => {
    useCachedImageSource(IMAGE_URL, 'token');
    return useCachedImageSource(IMAGE_URL, 'token');
  });
  await waitForImage(hook);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('a failed download is repeated when the browser goes online', async () => {
  fetch.mockRejectedValueOnce(new TypeError('Failed to fetch'));
  const hook = await renderImage();
  await waitFor(() => expect(fetch).toHaveBeenCalled());

  await act(() => onlineListeners.forEach((listener) => listener()));

  await waitForImage(hook);
});

test('clearing the cache also removes images from memory', async () => {
  const hook = await renderImage();
  await waitForImage(hook);

  await clearImageCache();
  await hook.rerender();

  expect(hook.result.current).toBeNull();
  expect(URL.revokeObjectURL).toHaveBeenCalledWith('blob:image');
});
