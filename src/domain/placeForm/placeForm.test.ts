import { buildId, buildPlace, VIEWER_ID } from '@test/factories';
import * as v from 'valibot';

import { getAnchoredDetails } from './address';
import { listFormPhotos, NO_PHOTO_EDITS, removeFormPhoto } from './photos';
import { createPlaceFormSchema } from './schema';
import { getShareChanges } from './sharing';
import { findSavedPlace, rankOwnTags } from './suggestions';
import { EMPTY_PLACE_FORM, getChangedFields, getEditValues, getPlaceFields } from './values';

const POSITION = { lat: 60.17, lng: 24.94 };

function buildValues(overrides) {
  return { ...EMPTY_PLACE_FORM, name: 'Nova', position: POSITION, ...overrides };
}

function listErrors(overrides) {
  const { issues = [] } = v.safeParse(createPlaceFormSchema('FI'), buildValues(overrides));
  return issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`);
}

describe('typed input', () => {
  test.each([
    [{ name: '  Trattoria   Nova ' }, { name: 'Trattoria Nova' }],
    [{ name: '🍕'.repeat(80) }, { name: '🍕'.repeat(80) }],
    [{ name: 'مطعم الياسمين' }, { name: 'مطعم الياسمين' }],
    [{ name: 'すし 銀座 本店' }, { name: 'すし 銀座 本店' }],
    [{ phone: '040 123 4567' }, { phone: '+358401234567' }],
    [{ phone: '+358 (0)40-123 4567' }, { phone: '+358401234567' }],
    [{ phone: '00358401234567' }, { phone: '+358401234567' }],
    [{ website: 'example.com/menu' }, { website: 'https://example.com/menu' }],
    [{ tags: ['pasta'], tagInput: 'Pasta, pasta ,#pasta' }, { tags: ['pasta'] }],
    [{ position: { lat: -16.8, lng: -182.81 } }, { lng: 177.19 }],
    [
      { phone: ' ', website: ' ', notes: '\n', city: ' ' },
      { phone: null, website: null, notes: null, city: null },
    ],
  ])('%j is valid and saved as %j', (typed, expected) => {
    expect(listErrors(typed)).toEqual([]);
    expect(getPlaceFields(buildValues(typed), 'FI')).toMatchObject(expected);
  });

  test.each([
    [{ name: '   ' }, 'name: Name required'],
    [{ name: '🍕'.repeat(81) }, 'name: Keep it to 80 characters.'],
    [{ position: null }, 'position: Put the pin on the map.'],
    [{ phone: 'Mo-Fr 9-17' }, 'phone: Check the number.'],
    [{ website: 'javascript:alert(1)' }, 'website: Enter a web address'],
    [{ website: 'ftp://example.com' }, 'website: Enter a web address'],
    [{ likeInNote: 'x'.repeat(281) }, 'likeInNote: Keep it to 280 characters.'],
    [{ notes: 'x'.repeat(1001) }, 'notes: Keep it to 1000 characters.'],
    [{ tagInput: 'x'.repeat(25) }, 'tagInput: Keep each tag to 24 characters.'],
    [{ tagInput: 'a,b,c,d,e,f,g,h,i,j,k' }, 'tagInput: A place can have up to 10 tags.'],
  ])('invalid input %# is refused with its cause', (typed, expected) => {
    expect(listErrors(typed)).toEqual([expect.stringContaining(expected)]);
  });
});

test.each([
  ['Corner Bakery', 'osm:node/1'],
  ['The best bakery', 'osm:node/1'],
  ['Lamp Room', null],
])('a picked Corner Bakery saved as "%s" has providerRef %s', (name, expected) => {
  const values = buildValues({ name, providerName: 'Corner Bakery', providerRef: 'osm:node/1' });

  expect(getPlaceFields(values, 'FI').providerRef).toBe(expected);
});

describe('changed fields', () => {
  const place = buildPlace({ phone: '+358401234567', tags: ['pasta'] });
  const initialValues = getEditValues(place, null);

  function getChanges(overrides) {
    const current = getPlaceFields({ ...initialValues, ...overrides }, 'FI');
    return getChangedFields(getPlaceFields(initialValues, 'FI'), current);
  }

  test('another spelling of the same value is no change', () => {
    expect(getChanges({ phone: '040 123 4567', tagInput: '#Pasta' })).toEqual({});
  });

  test('a cleared field is sent as null', () => {
    expect(getChanges({ phone: '' })).toEqual({ phone: null });
  });

  test('the two coordinates are sent together', () => {
    const position = { lat: place.lat, lng: 25 };

    expect(getChanges({ position })).toEqual(position);
  });
});

describe('anchored details', () => {
  const details = { address: 'Kuja 1', city: 'Kallio', countryCode: 'FI', providerRef: 'osm:1' };
  const moveNorth = (degrees) =>
    getAnchoredDetails({ ...POSITION, ...details }, { ...POSITION, lat: POSITION.lat + degrees });

  test('all apply after a move of 50 m', () => {
    expect(moveNorth(0.00045)).toEqual(details);
  });

  test('only the city applies after a move of 1 km', () => {
    expect(moveNorth(0.009)).toEqual({ ...details, address: null, providerRef: null });
  });

  test('none apply after a move of 100 km', () => {
    expect(Object.values(moveNorth(0.9))).toEqual([null, null, null, null]);
  });
});

describe('share changes', () => {
  test.each([
    [null, [false, [], []]],
    [{ initialIds: ['a', 'b'], friendIds: ['b', 'c'], isReset: false }, [false, ['c'], ['a']]],
    [{ initialIds: ['a'], friendIds: [], isReset: false }, [true, [], []]],
    [{ initialIds: [], friendIds: [], isReset: false }, [false, [], []]],
    [{ initialIds: [], friendIds: [], isReset: true }, [true, [], []]],
    [{ initialIds: ['a', 'b'], friendIds: ['a'], isReset: true }, [true, ['a'], []]],
  ])('%j gives %j', (selection, [shouldMakePrivate, addedIds, removedIds]) => {
    expect(getShareChanges(selection)).toEqual({ shouldMakePrivate, addedIds, removedIds });
  });
});

test('removing the chosen cover makes the first photo the cover again', () => {
  const edits = { ...NO_PHOTO_EDITS, addedUris: ['file:///new.jpg'], coverKey: 'second' };

  const remaining = removeFormPhoto(edits, { key: 'second', isNew: false });

  expect(remaining.coverKey).toBeNull();
  expect(listFormPhotos(['first', 'second'], remaining).map(({ key }) => key)).toEqual([
    'first',
    'file:///new.jpg',
  ]);
});

describe('a saved place', () => {
  const place = buildPlace({ providerRef: 'osm:node/1' });

  test.each([
    ['the same provider record', { name: 'Other name' }, true],
    [
      'the same name without a provider record',
      { providerRef: null, name: 'nova trattoria' },
      true,
    ],
    ['another provider record', { providerRef: 'osm:node/2' }, false],
    ['the same name in another district', { providerRef: null, lat: 60.2 }, false],
  ])('is compared with %s', (_, overrides, isMatch) => {
    expect(findSavedPlace([place], VIEWER_ID, { ...place, ...overrides }) === place).toBe(isMatch);
  });

  test('is never a friend’s', () => {
    expect(findSavedPlace([{ ...place, ownerId: buildId() }], VIEWER_ID, place)).toBeUndefined();
  });
});

test('own tags are ranked by use, without friends’ tags', () => {
  const places = [
    buildPlace({ tags: ['brunch', 'terrace'] }),
    buildPlace({ tags: ['terrace'] }),
    buildPlace({ ownerId: buildId(), tags: ['vegan'] }),
  ];

  expect(rankOwnTags(places, VIEWER_ID)).toEqual(['terrace', 'brunch']);
});
