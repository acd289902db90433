import { act, screen } from '@testing-library/react-native';

import { createFakeGeo, LISBON, PROVIDER_PLACE } from '@test/fakes/geo';
import { createFakeLocation, HELSINKI } from '@test/fakes/location';
import { fillField, pressButton, waitForFieldValue, waitForSheetToClose } from '@test/interactions';
import { dragPin, pressMap } from '@test/mapEvents';
import { saveForm } from '@test/placeForm';
import { renderApp, startApp } from '@test/renderApp';
import { listQueuedOperations } from '@test/requests';

const NEARBY_POSITION = { lat: 60.1701, lng: 24.9447 };
const CURRENT_POSITION_NOTICE = /^At your current position/;

async function renderNamedPlace(options = {}) {
  const app = await renderApp({ path: '/places/new', signedIn: {}, ...options });
  await fillField('Name', 'Trattoria Nova');
  return app;
}

async function chooseLisbon() {
  await pressButton('Choose a city');
  await fillField('Search cities', 'lis');
  await pressButton(/^Lisbon/);
  await waitForSheetToClose();
}

async function pickNearbyResult(name) {
  await pressButton(/^Pick from nearby results/);
  await pressButton(new RegExp(`^${name}`));
  await waitForSheetToClose();
}

describe('with location access', () => {
  test('the form says that the pin is the current position until it is moved', async () => {
    await renderNamedPlace();
    await screen.findByText(CURRENT_POSITION_NOTICE);

    await dragPin(NEARBY_POSITION);

    expect(screen.queryByText(CURRENT_POSITION_NOTICE)).toBeNull();
  });

  test('a moved pin states its distance from the viewer', async () => {
    await renderNamedPlace();
    await screen.findByText(CURRENT_POSITION_NOTICE);

    await dragPin(NEARBY_POSITION);

    expect(screen.getByText(/^\d+.(m|ft) from you\./)).toBeOnTheScreen();
  });

  test('a typed address with an unmoved pin is saved once the user says they are there', async () => {
    const { services } = await renderNamedPlace();
    await fillField('Address', 'Kuja 1');

    await pressButton('Save place');
    await pressButton('Yes, save here');

    expect(await listQueuedOperations(services)).toMatchObject([
      { fields: { ...HELSINKI, address: 'Kuja 1' } },
    ]);
  });

  test('a typed city with an unmoved pin is not saved when the user is elsewhere', async () => {
    const { services } = await renderNamedPlace();
    await fillField('City', 'Lisbon');

    await pressButton('Save place');
    await pressButton('Move the pin');

    expect(await listQueuedOperations(services)).toEqual([]);
    expect(screen.getByRole('button', { name: 'Save place' })).toBeEnabled();
  });

  test('a corrected city stays when the pin moves a little', async () => {
    const { services } = await renderNamedPlace();
    await fillField('City', 'Kallio');

    await dragPin(NEARBY_POSITION);

    expect(await saveForm(services)).toMatchObject([
      { fields: { ...NEARBY_POSITION, city: 'Kallio' } },
    ]);
  });

  test('a late position does not move a pin that the user has placed', async () => {
    let resolvePosition;
    const position = new Promise((resolve) => (resolvePosition = resolve));
    const location = { ...createFakeLocation(), getPosition: () => position };
    const { services } = await renderNamedPlace({ location });

    await pressMap(NEARBY_POSITION);
    await act(() => resolvePosition(HELSINKI));

    expect(await saveForm(services)).toMatchObject([{ fields: NEARBY_POSITION }]);
  });

  test('a late address does not replace that of a nearby result', async () => {
    let resolveAddress;
    const reverseGeocode = jest.fn(
      () => new Promise<never>((resolve) => (resolveAddress = resolve)),
    );
    await renderNamedPlace({ geo: createFakeGeo({ reverseGeocode }) });

    await pickNearbyResult('Corner Bakery');
    await act(() => resolveAddress({ address: 'Kuja 1', city: 'Espoo', countryCode: 'FI' }));

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Kluuvikatu 3');
  });

  test('choosing another city removes the pin from the current position', async () => {
    await renderNamedPlace();

    await chooseLisbon();
    await pressButton('Save place');

    expect(await screen.findByText('Put the pin on the map.')).toBeOnTheScreen();
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Lisbon');
  });

  test.each([
    ['removes a pin placed in another city', NEARBY_POSITION, 0],
    ['keeps a pin placed in that city', { lat: LISBON.lat + 0.01, lng: LISBON.lng }, 1],
  ])('choosing a city %s', async (_title, position, expectedPinCount) => {
    await renderNamedPlace();
    await dragPin(position);

    await chooseLisbon();

    expect(screen.queryAllByRole('image', { name: 'Pin' })).toHaveLength(expectedPinCount);
  });

  test('nearby results are searched around the pin', async () => {
    const searchPlaces = jest.fn(createFakeGeo().searchPlaces);
    await renderNamedPlace({ geo: createFakeGeo({ searchPlaces }) });

    await dragPin(NEARBY_POSITION);
    await pickNearbyResult('Corner Bakery');

    expect(searchPlaces).toHaveBeenCalledWith(expect.objectContaining(NEARBY_POSITION));
  });

  test('an area without place data offers no search field', async () => {
    const searchPlaces = async () => ({ hasCoverage: false, results: [] });
    await renderNamedPlace({ geo: createFakeGeo({ searchPlaces }) });

    await pressButton(/^Pick from nearby results/);

    await screen.findByText('No place data here');
    expect(screen.queryByRole('searchbox', { name: 'Search around the pin' })).toBeNull();
  });

  test('a second nearby result does not inherit the first one’s phone', async () => {
    const kiosk = { ...PROVIDER_PLACE, providerRef: 'osm:node/2', name: 'Kiosk', phone: null };
    const searchPlaces = async () => ({ hasCoverage: true, results: [PROVIDER_PLACE, kiosk] });
    const { services } = await renderNamedPlace({ geo: createFakeGeo({ searchPlaces }) });

    await pickNearbyResult('Corner Bakery');
    await pickNearbyResult('Kiosk');

    expect(await saveForm(services)).toMatchObject([{ fields: { name: 'Kiosk', phone: null } }]);
  });
});

describe('without location access', () => {
  const createBlockedOptions = () => ({ location: createFakeLocation({ permission: 'blocked' }) });

  test('the pin must be placed by hand', async () => {
    const { services } = await renderNamedPlace(createBlockedOptions());
    await pressButton('Save place');
    await screen.findByText('Put the pin on the map.');

    await pressMap(NEARBY_POSITION);

    expect(screen.queryByText('Put the pin on the map.')).toBeNull();
    expect(await saveForm(services)).toMatchObject([{ fields: NEARBY_POSITION }]);
  });

  test('Use my location leads to Settings', async () => {
    await renderNamedPlace(createBlockedOptions());

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('Use my location asks when permission has not been decided', async () => {
    await renderNamedPlace({ location: createFakeLocation({ permission: 'undetermined' }) });

    await pressButton('Use my location');

    expect(await screen.findByText(CURRENT_POSITION_NOTICE)).toBeOnTheScreen();
  });

  test('nearby results are searched around a chosen city', async () => {
    const searchPlaces = jest.fn(createFakeGeo().searchPlaces);
    await renderNamedPlace({ ...createBlockedOptions(), geo: createFakeGeo({ searchPlaces }) });

    await chooseLisbon();
    await pickNearbyResult('Corner Bakery');

    expect(searchPlaces).toHaveBeenCalledWith(expect.objectContaining({ lat: LISBON.lat }));
    await waitForFieldValue('Name', 'Corner Bakery');
  });

  test('the next form starts in the last chosen city', async () => {
    const { services, unmount } = await renderNamedPlace(createBlockedOptions());
    await chooseLisbon();
    await unmount();

    await startApp(services, '/places/new');
    await pressButton(/^Pick from nearby results/);

    expect(await screen.findByRole('searchbox', { name: 'Search in Lisbon' })).toBeOnTheScreen();
  });
});

describe('offline', () => {
  const reverseGeocode = () => Promise.reject(new TypeError('Network request failed'));
  const options = { isOnline: false, geo: createFakeGeo({ reverseGeocode }) };

  test('the place is saved with a blank city', async () => {
    const { services } = await renderNamedPlace(options);

    expect(await saveForm(services)).toMatchObject([{ fields: { ...HELSINKI, city: null } }]);
  });

  test('nearby results need a connection', async () => {
    await renderNamedPlace(options);

    await pressButton(/^Pick from nearby results/);

    expect(
      await screen.findByText('You can still type the details and save the place.'),
    ).toBeOnTheScreen();
  });
});
