import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { buildLikeIn, buildPlace } from '@test/factories';
import { findButton } from '@test/interactions';
import { getPositionAt, leila, nova, renderNearby } from '@test/nearby';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

function findLikeInButton(name) {
  return screen.findByRole('checkbox', { name: new RegExp(`^Like ${name}`) });
}

/** Stubs the like-in routes. Returns an array that collects their requests. */
function recordLikeInRequests({ network }) {
  const requests = [];
  for (const method of ['PUT', 'DELETE']) {
    network.stubRoute(`${method} /places/{id}/like-in`, ({ path, body }) => {
      requests.push({ method, placeId: path.split('/')[2], note: body?.note });
      return { status: 409, body: { code: 'already_applied', detail: 'Recorded by the test' } };
    });
  }
  return requests;
}

async function openNoteSheet(user) {
  await user.press(await findLikeInButton('Nova'));
  await user.press(await findButton('Add note'));
  return screen.findByLabelText('Your note');
}

test('one tap likes in at once, offline too', async () => {
  const { user } = await renderNearby({ isOnline: false });
  await user.press(await findLikeInButton('Nova, 2'));
  expect(await findLikeInButton('Nova, 3')).toBeChecked();
  expect(await findButton(/^Nova/)).toHaveTextContent(/Pending sync/);
});

test('a like-in gives haptic feedback', async () => {
  const { user } = await renderNearby();
  jest.mocked(impactAsync).mockClear();

  await user.press(await findLikeInButton('Nova'));

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('a note is saved on every place of the venue', async () => {
  const secondNova = buildPlace({ ...getPositionAt(810), name: 'nova', ownerId: leila.id });
  const { user, services } = await renderNearby({ places: [nova, secondNova] });
  const requests = recordLikeInRequests(services);
  await user.paste(await openNoteSheet(user), ' Book ahead ');
  await user.press(await findButton('Save note'));
  await waitFor(() =>
    expect(
      requests.filter(({ note }) => note === 'Book ahead').map(({ placeId }) => placeId),
    ).toEqual([nova.id, secondNova.id]),
  );
});

test('"Not now" asks before it discards a typed note', async () => {
  const { user } = await renderNearby({ isOnline: false });
  await user.paste(await openNoteSheet(user), 'Book ahead');

  await user.press(await findButton('Not now'));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a note holds 280 code points and no more', async () => {
  const { user } = await renderNearby({ isOnline: false });
  const input = await openNoteSheet(user);
  await fireEvent.changeText(input, '🍕'.repeat(280));
  expect(await findButton('Save note')).toBeEnabled();
  await fireEvent.changeText(input, '🍕'.repeat(281));
  expect(await findButton('Save note')).toBeDisabled();
});

test("Undo restores a private like-in without adding one to the friend's place", async () => {
  const ownNova = buildPlace({
    ...getPositionAt(800),
    name: 'Nova',
    likeIns: [buildLikeIn({ note: 'Tiramisu' })],
  });
  const { user, services } = await renderNearby({ places: [nova, ownNova] });
  const requests = recordLikeInRequests(services);
  await user.press(await findLikeInButton('Nova'));
  await user.press(await findButton('Undo'));
  await waitFor(() =>
    expect(requests.filter(({ method }) => method === 'PUT')).toEqual([
      { method: 'PUT', placeId: ownNova.id, note: 'Tiramisu' },
    ]),
  );
});
