import { listCityOptions } from './cityOptions';

const MUNICH = { name: 'Munich', countryCode: 'DE', lat: 48.14, lng: 11.58 };
const citiesWithPicks = [{ ...MUNICH, key: 'munich', title: 'Munich', pickCount: 3 }];

const buildResult = (overrides) => ({
  ...MUNICH,
  id: 1,
  adminName: 'Bavaria',
  countryName: 'Germany',
  ...overrides,
});
const listDescriptions = (query, results) =>
  listCityOptions(query, citiesWithPicks, results).map(({ description }) => description);

test.each([
  ['', ['3 picks']],
  ['mun', ['3 picks']],
  ['oslo', []],
])('without server results, "%s" lists %j', (query, expected) => {
  expect(listDescriptions(query, [])).toEqual(expected);
});

test('a city with picks replaces the server result that another spelling found', () => {
  expect(listDescriptions('München', [buildResult()])).toEqual(['3 picks']);
});

test('a distant namesake is listed after the city with picks', () => {
  const namesake = buildResult({ lat: 53, adminName: 'Bremen' });
  expect(listDescriptions('munich', [namesake])).toEqual(['3 picks', 'Bremen, Germany']);
});

test("a region with the city's own name is omitted", () => {
  const berlin = buildResult({ name: 'Berlin', adminName: 'Berlin' });
  expect(listDescriptions('berlin', [berlin])).toEqual(['Germany']);
});
