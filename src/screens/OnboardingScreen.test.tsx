import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildMe } from '@test/factories';
import { createFakeLocation } from '@test/fakes/location';
import { fillField, pressButton } from '@test/interactions';
import { renderApp, startApp } from '@test/renderApp';
import { listRequestBodies, stubMeUpdate } from '@test/requests';

async function renderOnboarding() {
  const app = await renderApp({
    signedIn: { me: buildMe({ displayName: null }) },
    location: createFakeLocation({ permission: 'undetermined', promptResult: 'denied' }),
  });
  stubMeUpdate(app.services, 'PATCH /me');
  return app;
}

async function submitName(name = 'Aino') {
  await fillField('Your name', name);
  await pressButton('Continue');
}

test('saves the name, and the phone number in E.164', async () => {
  const { services } = await renderOnboarding();

  await fillField('Phone (optional)', '+358 (0)40-123 4567');
  await submitName(' Aino  Laine ');

  await screen.findByText('Step 2 of 2');
  expect(listRequestBodies(services, 'PATCH /me')).toEqual([
    { displayName: 'Aino Laine', phone: '+358401234567' },
  ]);
});

test('requires a name', async () => {
  await renderOnboarding();

  await submitName('   ');

  expect(await screen.findByText('Name required')).toBeOnTheScreen();
});

const LOCATION_BUTTONS = Platform.select({
  ios: [['Continue', 'denied']],
  default: [
    ['Allow location', 'denied'],
    ['Not now', 'undetermined'],
  ],
});

test.each(LOCATION_BUTTONS)(
  '"%s" leads to Places with the permission %s',
  async (buttonName, expectedPermission) => {
    const { services } = await renderOnboarding();
    await submitName();
    await screen.findByText('Step 2 of 2');

    await pressButton(buttonName);

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
    expect(await services.location.getPermission()).toBe(expectedPermission);
  },
);

test('resumes at the location step after a restart', async () => {
  const { services, unmount } = await renderOnboarding();
  await submitName();
  await screen.findByText('Step 2 of 2');

  await unmount();
  await startApp(services);

  expect(await screen.findByText('Step 2 of 2')).toBeOnTheScreen();
});
