import { buildPlace } from '@test/factories';

import { getChangedFields } from './changes';
import { getEditValues, getPlaceFields } from './values';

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
