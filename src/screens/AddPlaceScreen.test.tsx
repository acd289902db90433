import { fireEvent, screen } from '@testing-library/react-native';

import type { OperationOfType } from '@/sync/operations';
import { buildFriendship, buildPlace } from '@test/factories';
import { PROVIDER_PLACE } from '@test/fakes/geo';
import { HELSINKI } from '@test/fakes/location';
import { createFakePhotoPicker, UNREADABLE_IMAGE_URI } from '@test/fakes/photoPicker';
import { fillField, pressButton, waitForFieldValue, waitForSheetToClose } from '@test/interactions';
import {
  addPhotos,
  choosePhotoAction,
  chooseVisibility,
  saveForm,
  waitForFormToClose,
} from '@test/placeForm';
import { renderApp } from '@test/renderApp';
import { listQueuedOperations } from '@test/requests';

jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-FI', regionCode: 'FI', measurementSystem: 'metric' }];
  return { getLocales: () => locales, useLocales: () => locales };
});

const PREFILLED_PATH = `/places/new?providerPlace=${encodeURIComponent(JSON.stringify(PROVIDER_PLACE))}`;

async function renderAddPlace(options = {}) {
  const app = await renderApp({ path: '/places/new', signedIn: {}, ...options });
  await waitForFieldValue('City', 'Helsinki');
  return app;
}

async function renderNamedPlace(options = {}) {
  const app = await renderAddPlace(options);
  await fillField('Name', 'Trattoria Nova');
  return app;
}

function listStoredPhotoUris({ photoStorage }) {
  return [...photoStorage.uris.values()];
}

describe('saving', () => {
  test('a name is enough for a private place at the current position', async () => {
    const { services } = await renderNamedPlace();

    expect(await saveForm(services)).toMatchObject([
      {
        type: 'createPlace',
        fields: { ...HELSINKI, name: 'Trattoria Nova', categoryId: 'other', city: 'Helsinki' },
      },
    ]);
  });

  test('a name of only spaces is refused', async () => {
    const { services } = await renderAddPlace();
    await fillField('Name', '   ');

    await pressButton('Save place');

    expect(await screen.findByText('Name required')).toBeOnTheScreen();
    expect(await listQueuedOperations(services)).toEqual([]);
  });

  test('the like-in note and the private notes are saved separately', async () => {
    const { services } = await renderNamedPlace();
    await fillField('What should friends know?', 'Sit at the counter.');
    await pressButton('Add private notes');
    await fillField('Private notes', 'Door code 1234');

    expect(await saveForm(services)).toMatchObject([
      { likeInNote: 'Sit at the counter.', fields: { notes: 'Door code 1234' } },
    ]);
  });

  test('a corrected phone number is saved in the device’s region', async () => {
    const { services } = await renderNamedPlace();
    await pressButton('Add phone');
    await fillField('Phone', '040');
    await pressButton('Save place');
    await screen.findByText(/^Check the number/);

    await fillField('Phone', '040 123 4567');

    expect(await saveForm(services)).toMatchObject([{ fields: { phone: '+358401234567' } }]);
  });

  test('chosen friends get a share and no recommendation', async () => {
    const friendship = buildFriendship();
    const { services } = await renderNamedPlace({ signedIn: { friendships: [friendship] } });

    await chooseVisibility('Mikko Laine');

    expect(await saveForm(services)).toMatchObject([
      { type: 'createPlace' },
      { type: 'sharePlace', friendId: friendship.user.id },
    ]);
  });

  test('the form keeps its input when storage is full', async () => {
    const { services } = await renderNamedPlace();
    services.keyValueStorage.isFull = true;
    await pressButton('Save place');
    await screen.findByText(/storage/i);

    services.keyValueStorage.isFull = false;

    expect(await saveForm(services)).toMatchObject([{ fields: { name: 'Trattoria Nova' } }]);
  });
});

describe('prefilling', () => {
  const { distanceMeters: _distance, cuisine: _cuisine, ...providerFields } = PROVIDER_PLACE;

  test('a nearby result is saved without typing', async () => {
    const { services } = await renderAddPlace();

    await pressButton(/^Pick from nearby results/);
    await pressButton(/^Corner Bakery/);
    await waitForSheetToClose();

    expect(await saveForm(services)).toMatchObject([{ fields: providerFields }]);
  });

  test('the providerPlace parameter fills in the form', async () => {
    const { services } = await renderAddPlace({ path: PREFILLED_PATH });

    expect(await saveForm(services)).toMatchObject([{ fields: providerFields }]);
  });

  test.each(['{}', '{"name":"Cor'])('the providerPlace %s opens an empty form', async (json) => {
    await renderAddPlace({ path: `/places/new?providerPlace=${encodeURIComponent(json)}` });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('a venue that the user already has can be opened instead', async () => {
    const places = [buildPlace({ name: 'My bakery', providerRef: PROVIDER_PLACE.providerRef })];
    const { services } = await renderAddPlace({ path: PREFILLED_PATH, signedIn: { places } });
    expect(screen.getByText('My bakery is already in your places.')).toBeOnTheScreen();

    await pressButton('Open it');

    await waitForFormToClose();
    expect(await listQueuedOperations(services)).toEqual([]);
  });
});

describe('category and tags', () => {
  async function createCategory(user, name) {
    await pressButton(/^Category:/);
    await pressButton('New category');
    await fillField('Category name', name);
    await user.press(screen.getByRole('radio', { name: 'Hot tub' }));
    await pressButton('Add category');
    await waitForSheetToClose();
  }

  test('a new category is created and selected', async () => {
    const { services, user } = await renderNamedPlace();

    await createCategory(user, ' Sauna ');

    const [category, place] = await saveForm(services);
    const { categoryId } = category as OperationOfType<'createCategory'>;
    expect(category).toMatchObject({ name: 'Sauna', icon: 'hot-tub' });
    expect(place).toMatchObject({ fields: { categoryId } });
  });

  test('the name of an existing category selects that one', async () => {
    const { services, user } = await renderNamedPlace();

    await createCategory(user, 'cafe');

    expect(await saveForm(services)).toMatchObject([{ fields: { categoryId: 'cafe' } }]);
  });

  test('suggested, entered and still typed tags are all saved', async () => {
    const places = [buildPlace({ name: 'Little Crane', tags: ['terrace'] })];
    const { services } = await renderNamedPlace({ signedIn: { places } });
    await pressButton('Add tags');

    await pressButton('Add tag terrace');
    await fillField('Tags', '#Pasta');
    await fireEvent(screen.getByLabelText('Tags'), 'submitEditing');
    await fillField('Tags', 'date night');

    expect(await saveForm(services)).toMatchObject([
      { fields: { tags: ['terrace', 'pasta', 'date night'] } },
    ]);
  });

  test('a tag that is too long stays in the field with its error', async () => {
    await renderAddPlace();
    await pressButton('Add tags');

    await fillField('Tags', 'a tag that runs past the limit,');

    expect(screen.getByText('Keep each tag to 24 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tags')).toHaveDisplayValue('a tag that runs past the limit,');
  });
});

describe('photos', () => {
  const uris = Array.from({ length: 7 }, (_, index) => `file:///${index}.jpg`);

  test('the cover is uploaded first, and a removed photo not at all', async () => {
    const photoPicker = createFakePhotoPicker({ uris: uris.slice(0, 3) });
    const { services } = await renderNamedPlace({ photoPicker });
    await addPhotos();

    await choosePhotoAction('Photo 3', 'Use as cover');
    await choosePhotoAction('Photo 2', 'Remove photo');
    await saveForm(services);

    expect(listStoredPhotoUris(services)).toEqual([uris[2], uris[1]]);
  });

  test('a seventh photo is left out, with a message', async () => {
    await renderAddPlace({ photoPicker: createFakePhotoPicker({ uris }) });

    await addPhotos();

    expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(6);
    expect(screen.getByText(/no room for 1 photo/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  });

  test('an unreadable file is reported, and the other photos are saved', async () => {
    const photoPicker = createFakePhotoPicker({ uris: [UNREADABLE_IMAGE_URI, 'file:///0.jpg'] });
    const { services } = await renderNamedPlace({ photoPicker });

    await addPhotos();

    expect(screen.getByText(/isn’t a photo we can read/)).toBeOnTheScreen();
    await saveForm(services);
    expect(listStoredPhotoUris(services)).toEqual(['file:///0.jpg']);
  });

  test('a refused camera leads to Settings', async () => {
    await renderAddPlace({ photoPicker: createFakePhotoPicker({ isCameraAllowed: false }) });

    await addPhotos('Take a photo');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('a form with only prefilled values closes without a confirmation', async () => {
    await renderAddPlace();

    await pressButton('Back');

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  });

  test('Keep editing keeps the input', async () => {
    await renderNamedPlace();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trattoria Nova');
  });

  test('Discard closes the form', async () => {
    await renderNamedPlace();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  });
});
