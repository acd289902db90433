import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { buildMe } from '@test/factories';
import { createFakeNotifications } from '@test/fakes/notifications';
import { findButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { listRequestBodies } from '@test/requests';

const SWITCH_LABEL = 'Like-ins on my places';

async function renderSettings(options = {}) {
  const notifications = createFakeNotifications(options);
  const app = await renderApp({
    path: '/profile/notifications',
    signedIn: {},
    services: { notifications },
  });
  return { ...app, notifications };
}

async function turnSwitchOff() {
  await fireEvent(await screen.findByLabelText(SWITCH_LABEL), 'valueChange', false);
}

/** Testing Library's `switch` role and `checked` filter know only the iOS host component. */
function expectSwitchValue(expectedValue) {
  const propName = Platform.OS === 'ios' ? 'value' : 'on';
  return waitFor(() =>
    expect(screen.getByLabelText(SWITCH_LABEL)).toHaveProp(propName, expectedValue),
  );
}

test('shows a change before the server answers', async () => {
  const { services } = await renderSettings();
  let sendResponse;
  services.network.stubRoute('PATCH /me', () => new Promise((resolve) => (sendResponse = resolve)));

  await turnSwitchOff();
  await waitFor(() => expect(sendResponse).toBeDefined());

  await expectSwitchValue(false);
  await act(async () => sendResponse({ body: buildMe() }));
});

test('sends only the changed setting', async () => {
  const { services } = await renderSettings();

  await turnSwitchOff();

  const expectedBody = { notificationSettings: { likeIns: false } };
  await waitFor(() => expect(listRequestBodies(services, 'PATCH /me')).toEqual([expectedBody]));
});

test('reverts a change that fails', async () => {
  await renderSettings();
  await turnSwitchOff();
  expect(await screen.findByText('Couldn’t save your choice')).toBeOnTheScreen();
  await expectSwitchValue(true);
});

test('leads to Settings when permission is denied', async () => {
  const { user } = await renderSettings({
    permission: 'undetermined',
    promptResult: 'blocked',
  });
  await user.press(await findButton('Turn on'));
  await user.press(await findButton('Open Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('notices a permission that was granted in Settings', async () => {
  const { services, notifications } = await renderSettings();
  await screen.findByText('Notifications are blocked');
  notifications.device.permission = 'granted';
  await act(async () => services.enterForeground());
  await waitFor(() => expect(screen.queryByText('Notifications are blocked')).toBeNull());
});
