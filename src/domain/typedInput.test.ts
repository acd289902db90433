import {
  formatWebsite,
  normalizeEmail,
  parseInviteCode,
  parseTags,
  parseWebsite,
} from './typedInput';

test.each([
  ['example.com/menu', 'https://example.com/menu'],
  [' HTTP://Example.com/Menu?a=1 ', 'http://example.com/Menu?a=1'],
  ['example.com:8080', 'https://example.com:8080'],
  ['bäckerei.de', 'https://bäckerei.de'],
  ['instagram.com/@nova', 'https://instagram.com/@nova'],
  ['javascript:alert(1)', null],
  ['ftp://example.com', null],
  ['mailto:nova@example.com', null],
  ['nova@example.com', null],
  ['trattoria nova', null],
  ['https://', null],
])('website "%s" is %s', (input, expected) => {
  expect(parseWebsite(input)).toBe(expected);
});

test('a website is shown without its scheme', () => {
  expect(formatWebsite('https://www.example.com/')).toBe('example.com');
});

test.each([
  ['Pasta, pasta ,#pasta', ['pasta']],
  ['#brunch #date  night', ['brunch', 'date night']],
  [' , # ', []],
])('tags "%s" are %j', (input, expected) => {
  expect(parseTags(input)).toEqual(expected);
});

test('an email loses capitals and surrounding spaces', () => {
  expect(normalizeEmail('Aino@Example.com ')).toBe('aino@example.com');
});

test.each([
  ['abcd2345', 'ABCD2345'],
  [' abcd 2345 ', 'ABCD2345'],
  ['ABCD-2345', 'ABCD2345'],
  ['https://example.com/invite/abcd2345?from=chat', 'ABCD2345'],
  ['Join me! https://example.com/invite/ABCD2345 Code: ABCD2345', 'ABCD2345'],
  ['https://example.com/invite/ABCD23456', null],
  ['abc', null],
])('invite "%s" is %s', (input, expected) => {
  expect(parseInviteCode(input)).toBe(expected);
});
