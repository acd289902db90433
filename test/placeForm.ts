/** Drives the Add and Edit Place screens as a user does. */
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton, waitForSheetToClose } from './interactions';
import { listQueuedOperations } from './requests';

export async function waitForFormToClose() {
  const options = { includeHiddenElements: true };
  await waitFor(() => expect(screen.queryByLabelText('Name', options)).toBeNull());
}

export async function addPhotos(source = 'Choose from gallery') {
  await pressButton('Add photos');
  await pressButton(source);
  await waitForSheetToClose();
}

export async function choosePhotoAction(photoName: string | RegExp, action: string) {
  await pressButton(photoName);
  await pressButton(action);
  await waitForSheetToClose();
}

/** Opens the visibility selector, presses each of `names`, and closes it. */
export async function chooseVisibility(...names: string[]) {
  await pressButton(/^Who can see it/);
  for (const name of names) {
    const role = name === 'Private' ? 'radio' : 'checkbox';
    await userEvent.press(await screen.findByRole(role, { name: new RegExp(`^${name}`) }));
  }
  await pressButton('Done');
  await waitForSheetToClose();
}

/** Presses Save, waits until the form has closed, and returns the queued operations. */
export async function saveForm(services) {
  await pressButton(/^Save (place|changes|as new)$/);
  await waitForFormToClose();
  return listQueuedOperations(services);
}
