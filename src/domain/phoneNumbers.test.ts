import { formatPhoneNumber, parsePhoneNumber } from './phoneNumbers';

test.each([
  ['040 123 4567', 'FI'],
  ['+358 (0)40-123 4567', 'FI'],
  ['00358401234567', 'FI'],
  ['00358401234567', 'US'],
  ['(+358) 40 123 4567', null],
  ['\u202a+358\u00a040\u20111234567\u202c', 'DE'],
  [' +358401234567 ', '001'],
])('phone "%s" in region %s is +358401234567', (input, regionCode) => {
  expect(parsePhoneNumber(input, regionCode)).toBe('+358401234567');
});

test.each([
  ['Mo-Fr 9-17', 'FI'],
  ['12', 'FI'],
  ['', 'FI'],
  ['040 123 4567', null],
])('phone "%s" in region %s is rejected', (input, regionCode) => {
  expect(parsePhoneNumber(input, regionCode)).toBeNull();
});

test('a phone number is shown in groups', () => {
  expect(formatPhoneNumber('+358401234567')).toBe('+358 40 1234567');
});
