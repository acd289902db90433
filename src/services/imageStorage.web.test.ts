import 'fake-indexeddb/auto';

import { clearImages, readImage, writeImage } from './imageStorage.web';

/** Two of these fit in the limit of 200 MB, and three do not. */
const IMAGE = { size: 80_000_000 };

beforeEach(() => {
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 1));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await clearImages();
});

test('an image over the size limit evicts the oldest one', async () => {
  await writeImage('first', IMAGE);
  await writeImage('second', IMAGE);

  await writeImage('third', IMAGE);

  const images = await Promise.all(['first', 'second', 'third'].map(readImage));
  expect(images).toEqual([undefined, IMAGE, IMAGE]);
});

test('reading an image postpones its eviction', async () => {
  await writeImage('first', IMAGE);
  await writeImage('second', IMAGE);
  await readImage('first');

  await writeImage('third', IMAGE);

  const images = await Promise.all(['first', 'second', 'third'].map(readImage));
  expect(images).toEqual([IMAGE, undefined, IMAGE]);
});
