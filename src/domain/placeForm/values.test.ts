import * as v from 'valibot';

import { createPlaceFormSchema } from './schema';
import { EMPTY_PLACE_FORM, getPlaceFields } from './values';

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
    [{ phone: '040 123 4567', countryCode: 'SE' }, { phone: '+358401234567' }],
    [{ phone: '(212) 555-0123', countryCode: 'US' }, { phone: '+12125550123' }],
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
