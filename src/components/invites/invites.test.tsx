import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { buildFriend, buildFriendship } from '@test/factories';
import { createFakeServices } from '@test/fakes/services';
import { findButton } from '@test/interactions';
import { startApp } from '@test/renderApp';
import { buildRefusal, listWrites } from '@test/requests';

const CODE = 'ABCD2345';
const INVITE_URL = `https://pinfolk.example/invite/${CODE}`;
const marco = buildFriend({ displayName: 'Marco Rossi', username: 'marco' });

function createServices(status = 'valid') {
  const services = createFakeServices({ signedIn: {} });
  services.network.stubRoute('GET /invites/{code}', () => buildRefusal(404, 'invite_not_found'));
  services.network.stubRoute(`GET /invites/${CODE}`, () => ({
    body: { code: CODE, status, inviter: marco },
  }));
  return services;
}

function openInviteLink(status?) {
  return startApp(createServices(status), `/invite/${CODE}`);
}

async function submitTypedCode(text) {
  const { user } = await startApp(createServices(), '/friends');
  await user.press(await findButton('Enter a code'));
  await user.paste(await screen.findByLabelText('Invite code'), text);
  await user.press(await findButton('Continue'));
}

async function shareNewInvite() {
  const { services, user } = await startApp(createServices(), '/friends');
  services.network.stubRoute('POST /invites', () => ({ body: { code: CODE, url: INVITE_URL } }));
  await user.press(await findButton('Invite a friend'));
  await screen.findByText(CODE);
  await user.press(await findButton('Share invite'));
}

describe('sending', () => {
  test('shares the code beside the link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await shareNewInvite();
    const message = expect.stringContaining(`${INVITE_URL}\nInvite code: ${CODE}`);
    await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
  });

  test('closes its own sheet, which would cover the system’s on iOS', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await shareNewInvite();
    await waitFor(() => expect(screen.queryByText(CODE)).toBeNull());
  });

  test('gives the code when the share sheet fails', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
    await shareNewInvite();
    expect(await screen.findByText(`Give your friend the code ${CODE} instead.`)).toBeOnTheScreen();
  });

  test('retries when the invite could not be created', async () => {
    const { services, user } = await startApp(createServices(), '/friends');
    await user.press(await findButton('Invite a friend'));
    const retryButton = await findButton('Try again');
    services.network.stubRoute('POST /invites', () => ({ body: { code: CODE, url: INVITE_URL } }));
    await user.press(retryButton);
    expect(await screen.findByText(CODE)).toBeOnTheScreen();
  });
});

describe('a link', () => {
  test('asks first, and makes the friendship only when accepted', async () => {
    const { services, user } = await openInviteLink();
    services.network.stubRoute(`POST /invites/${CODE}/redemption`, () => {
      services.serverData.friendships = [buildFriendship({ user: marco })];
      return { body: services.serverData.friendships[0] };
    });
    const acceptButton = await findButton('Accept invite');
    expect(listWrites(services)).toEqual([]);
    await user.press(acceptButton);
    expect(await findButton('Marco Rossi, @marco')).toBeOnTheScreen();
  });

  test('opens from a universal link while the app is running', async () => {
    jest.mocked(Linking.addEventListener).mockClear();
    await startApp(createServices());
    await act(async () => {
      for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) {
        listener({ url: `${INVITE_URL}?utm_source=chat` });
      }
    });
    expect(await screen.findByText('Marco invited you')).toBeOnTheScreen();
  });

  test('is kept while signed out', async () => {
    const services = createServices();
    const { credentials } = services.tokenStorage;
    services.tokenStorage.credentials = null;
    const { unmount } = await startApp(services, `/invite/${CODE}`);
    await findButton('Create account');
    await unmount();

    services.tokenStorage.credentials = credentials;
    await startApp(services);
    expect(await screen.findByText('Marco invited you')).toBeOnTheScreen();
  });

  test('does not return after it has been closed', async () => {
    const { services, user, unmount } = await openInviteLink('already_friends');
    await user.press(await findButton('Done'));
    await unmount();

    await startApp(services);
    await screen.findByText('No places yet');
    expect(screen.queryByText('Join a friend')).toBeNull();
  });

  test.each([
    ['own', 'This is your own invite'],
    ['used', 'This invite has already been used'],
    ['expired', 'This invite has expired'],
    ['already_friends', 'You and Marco are friends'],
  ])('explains the status %s', async (status, title) => {
    await openInviteLink(status);
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test.each(['used', 'expired'])('offers a friend request when it is %s', async (status) => {
    const { services, user } = await openInviteLink(status);
    const handler = jest.fn(() => ({ body: {} }));
    services.network.stubRoute('POST /friendships', handler);
    await user.press(await findButton('Send friend request'));
    const request = expect.objectContaining({ body: { addresseeId: marco.id } });
    await waitFor(() => expect(handler).toHaveBeenCalledWith(request));
  });

  test('offers a friend request when someone else accepts it first', async () => {
    const { services, user } = await openInviteLink();
    services.network.stubRoute('POST /invites/{code}/redemption', () =>
      buildRefusal(409, 'invite_used'),
    );
    await user.press(await findButton('Accept invite'));
    expect(await findButton('Send friend request')).toBeOnTheScreen();
  });

  test('can be checked again after a failure', async () => {
    const services = createServices();
    services.network.setOnline(false);
    const { user } = await startApp(services, `/invite/${CODE}`);
    const retryButton = await findButton('Try again');
    await act(async () => services.network.setOnline(true));
    await user.press(retryButton);
    expect(await screen.findByText('Marco invited you')).toBeOnTheScreen();
  });
});

describe('a typed code', () => {
  test.each([
    [' abcd 2345 ', 'Marco invited you'],
    [INVITE_URL, 'Marco invited you'],
    ['ZZZZ2222', 'We don’t know this invite code. Check it and try again.'],
    ['ABC', 'An invite code has 8 letters and digits.'],
  ])('answers "%s" with "%s"', async (text, expectedText) => {
    await submitTypedCode(text);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
