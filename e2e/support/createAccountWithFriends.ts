import { createAccount, makeFriends } from '@test/server/accounts';

/** Returns Aino Virtanen's new account, followed by a new friend for each of `friendNames`. */
export async function createAccountWithFriends(...friendNames: string[]) {
  const [account, ...friends] = await Promise.all(
    ['Aino Virtanen', ...friendNames].map(createAccount),
  );
  for (const friend of friends) await makeFriends(account, friend);
  return [account, ...friends];
}
