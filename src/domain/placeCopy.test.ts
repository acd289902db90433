import { buildCategory, buildPlace } from '@test/factories';

import { getPlaceCopyFields } from './placeCopy';

const categories = [
  buildCategory({ id: 'cafe', ownerId: null }),
  buildCategory({ id: 'sauna', ownerId: 'friend' }),
];

test('a copy takes the public details and nothing else', () => {
  const details = {
    name: 'Regatta',
    categoryId: 'cafe',
    address: 'Merikannontie 8',
    city: 'Helsinki',
    countryCode: 'FI',
    lat: 60.18,
    lng: 24.91,
    phone: '+358401234567',
    website: 'https://example.com',
    tags: ['buns'],
    providerRef: 'osm:node/1',
  };
  const place = buildPlace({ ...details, notes: 'Mine', photoIds: ['photo'], sharedWith: ['a'] });
  expect(getPlaceCopyFields(place, categories)).toEqual(details);
});

test('a custom category becomes Other', () => {
  const place = buildPlace({ categoryId: 'sauna' });
  expect(getPlaceCopyFields(place, categories).categoryId).toBe('other');
});
