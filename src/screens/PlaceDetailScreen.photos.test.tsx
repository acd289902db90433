import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildId, buildPlace } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { findButton } from '@test/interactions';
import { renderApp, startApp } from '@test/renderApp';
import { buildRefusal } from '@test/requests';
import { startStore } from '@test/startStore';

function renderWithTwoPhotos() {
  const place = buildPlace({ photoIds: [buildId(), buildId()] });
  return renderApp({ path: `/places/${place.id}`, signedIn: { places: [place] } });
}

async function renderWithUpload(response) {
  const place = buildPlace();
  const services = createFakeServices({ signedIn: { places: [place] } });
  services.network.stubRoute('PUT /places/{id}/photos/{photoId}', () => response);
  const store = await startStore(services);
  await store.addPhotos(place.id, ['file:///photo.jpg']);
  store.stopSync();
  return startApp(services, `/places/${place.id}`);
}

test('opens the viewer on the pressed photo', async () => {
  const { user } = await renderWithTwoPhotos();
  await user.press(await findButton('Photo 2 of 2'));
  expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('counts the photo that a swipe reveals', async () => {
  await renderWithTwoPhotos();
  const { width } = Dimensions.get('window');
  await fireEvent.scroll(await screen.findByLabelText('Photos'), {
    nativeEvent: {
      contentOffset: { x: width, y: 0 },
      contentSize: { width: 2 * width, height: 0 },
      layoutMeasurement: { width, height: 0 },
    },
  });
  expect(screen.getByText('2 / 2', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('shows a queued photo', async () => {
  await renderWithUpload(buildRefusal(503, 'service_unavailable'));
  expect(await findButton('Photo 1 of 1, Waiting to upload')).toBeOnTheScreen();
});

test('retries a failed upload', async () => {
  const { services, user } = await renderWithUpload(buildRefusal(422, 'invalid_image'));
  await findButton('Photo 1 of 1, Upload failed');
  services.network.stubRoute('PUT /places/{id}/photos/{photoId}', () => new Promise(() => {}));
  await user.press(await findButton('Try again'));
  expect(await findButton('Photo 1 of 1, Uploading 50%')).toBeOnTheScreen();
});

test('removes a failed upload', async () => {
  const { user } = await renderWithUpload(buildRefusal(422, 'invalid_image'));
  await user.press(await findButton('Remove'));
  await user.press(await findButton('Remove photo'));
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /^Photo 1/ })).not.toBeOnTheScreen(),
  );
});
