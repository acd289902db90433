import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { HELSINKI } from '@test/fakes/location';
import { pressMap } from '@test/mapEvents';
import { findPin, MAP_LABEL, renderMap } from '@test/mapScreen';

const queryPreview = () => screen.queryByLabelText('Preview');

async function openPreview() {
  const app = await renderMap();
  await app.user.press(await findPin('Trattoria Nova'));
  await screen.findByLabelText('Preview');
  return app;
}

test('the preview quotes a friend’s note', async () => {
  await openPreview();

  expect(screen.getByText(/Sit at the counter\./)).toBeOnTheScreen();
});

test('the preview opens Place Detail', async () => {
  const { user } = await openPreview();

  await user.press(screen.getByRole('button', { name: /^Trattoria Nova, Restaurant/ }));

  expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
});

test('a like-in updates the pin’s count', async () => {
  const { user } = await openPreview();

  await user.press(screen.getByLabelText(/^Like/));

  expect(await screen.findByLabelText(/pin, 6 like-ins$/)).toBeOnTheScreen();
});

test('pressing the map closes the preview', async () => {
  await openPreview();

  await pressMap(HELSINKI, MAP_LABEL);

  expect(queryPreview()).toBeNull();
});

test('the preview closes when a filter hides its venue', async () => {
  const { user } = await openPreview();

  await user.press(screen.getByRole('radio', { name: 'Mine' }));

  expect(queryPreview()).toBeNull();
});

test('a hardware back press closes the preview on Android only', async () => {
  await openPreview();

  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(queryPreview() === null).toBe(Platform.OS === 'android');
});
