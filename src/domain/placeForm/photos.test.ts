import { listFormPhotos, NO_PHOTO_EDITS, removeFormPhoto } from './photos';

test('removing the chosen cover makes the first photo the cover again', () => {
  const edits = { ...NO_PHOTO_EDITS, addedUris: ['file:///new.jpg'], coverKey: 'second' };

  const remaining = removeFormPhoto(edits, { key: 'second', isNew: false });

  expect(remaining.coverKey).toBeNull();
  expect(listFormPhotos(['first', 'second'], remaining).map(({ key }) => key)).toEqual([
    'first',
    'file:///new.jpg',
  ]);
});
