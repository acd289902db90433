import { buildId, buildPlace, VIEWER_ID } from '@test/factories';

import { findSavedPlace, rankOwnTags } from './suggestions';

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
