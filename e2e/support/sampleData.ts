import {
  type Account,
  createAccount,
  createPlace,
  likePlace,
  makeFriends,
  sharePlace,
} from '@test/server/accounts';

import { createAccountWithFriends } from './createAccountWithFriends';

export const TRATTORIA_FIELDS = {
  name: 'Trattoria Nova',
  address: 'Pohjoisesplanadi 21',
  phone: '+358401234567',
  website: 'https://trattorianova.example/menu',
  tags: ['pasta', 'date night'],
  likeInNote: 'Get the cacio e pepe and sit at the counter.',
};

export const LONG_NOTE =
  'Go on a weekday before six, because the queue is hopeless afterwards. Skip the starters, share ' +
  'two mains and leave room for the baked apple. In summer they open a tiny terrace in the yard ' +
  'that nobody seems to know about, so ask at the counter.';

export async function createSharedPlace(
  owner: Account,
  readers: Account[],
  fields: Parameters<typeof createPlace>[1],
) {
  const place = await createPlace(owner, fields);
  for (const reader of readers) await sharePlace(owner, place, reader);
  return place;
}

/** Aino and three friends. Marco's `trattoria` is liked by Leila, Tom and a stranger to Aino. */
export async function createFriendGroup(trattoriaOverrides: { lat?: number } = {}) {
  const [[aino, marco, leila, tom], stranger] = await Promise.all([
    createAccountWithFriends('Marco Rossi', 'Leila Haddad', 'Tom Berg'),
    createAccount('Sara Niemi'),
  ]);
  for (const friend of [leila, tom, stranger]) await makeFriends(marco, friend);
  const trattoria = await createSharedPlace(marco, [aino, leila, tom, stranger], {
    ...TRATTORIA_FIELDS,
    ...trattoriaOverrides,
  });
  await likePlace(leila, trattoria, 'Small room, so book for Fridays. Good for a first date.');
  for (const account of [tom, stranger]) await likePlace(account, trattoria);
  return { aino, marco, leila, tom, trattoria };
}

/** A place shared with Aino, whose fields and owner's name are close to their length limits. */
export async function createLongTextPlace() {
  const [aino, friend] = await createAccountWithFriends('Maximiliana-Wilhelmina von Hohenzollern');
  const place = await createSharedPlace(friend, [aino], {
    name: 'The Extraordinarily Long-Named Neighbourhood Bistro, Bakery and Natural Wine Bar',
    city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
    website: `https://example.com/${'seasonal-menu/'.repeat(20)}`,
    tags: ['sourdough and cardamom', 'natural wine by a glass', 'مطعم', '拉麺'],
    likeInNote: LONG_NOTE,
  });
  return { aino, friend, place };
}
