import { getShareChanges } from './sharing';

const NO_CHANGES = { shouldMakePrivate: false, addedIds: [], removedIds: [] };

test('an untouched selector changes nothing', () => {
  expect(getShareChanges(null)).toEqual(NO_CHANGES);
});

test.each([
  [
    'swapping a friend removes one share and adds another',
    { initialIds: ['a', 'b'], friendIds: ['b', 'c'], isReset: false },
    { addedIds: ['c'], removedIds: ['a'] },
  ],
  [
    'deselecting the last friend makes the place private',
    { initialIds: ['a'], friendIds: [], isReset: false },
    { shouldMakePrivate: true },
  ],
  [
    'selecting and deselecting a friend changes nothing',
    { initialIds: [], friendIds: [], isReset: false },
    {},
  ],
  [
    'choosing Private also ends shares that this device has not seen',
    { initialIds: [], friendIds: [], isReset: true },
    { shouldMakePrivate: true },
  ],
  [
    'a friend selected after Private gets a new share',
    { initialIds: ['a', 'b'], friendIds: ['a'], isReset: true },
    { shouldMakePrivate: true, addedIds: ['a'] },
  ],
])('%s', (_title, selection, expected) => {
  expect(getShareChanges(selection)).toEqual({ ...NO_CHANGES, ...expected });
});
