import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { devicePhotoPicker } from './devicePhotoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Makes every URI decode to an upright image of the given size. */
function stubDecodedImage(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///prepared.jpg', width, height }));
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize: context.resize, saveAsync };
}

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 900, []],
])('a %i by %i image is resized with %j', async (width, height, expectedCalls) => {
  const { resize } = stubDecodedImage(width, height);

  await devicePhotoPicker.preparePhoto('file:///original.jpg');

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('a HEIC image that needs no resizing is still encoded as JPEG', async () => {
  const { saveAsync } = stubDecodedImage(800, 600);

  const photo = await devicePhotoPicker.preparePhoto('file:///IMG_0001.HEIC');

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(photo.uri).toBe('file:///prepared.jpg');
});

test('the camera does not open without permission', async () => {
  jest
    .mocked(ImagePicker.requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false } as never);

  expect(await devicePhotoPicker.pickImages('camera', 1)).toEqual({ status: 'permissionDenied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('cancelling the gallery picks nothing', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickImages('gallery', 6)).toEqual({ status: 'picked', uris: [] });
});
