import type { Me } from '@/api/types';
import { parseJson } from '@/domain/json';
import type { KeyValueStorage, SyncServices } from '@/services/syncServices.types';
import { getUserPrefix, NamespacedStorage } from '@/sync/NamespacedStorage';

function openProfile(storage: KeyValueStorage, userId: string): NamespacedStorage {
  return new NamespacedStorage(storage, `${getUserPrefix(userId)}profile.v1:`);
}

export async function readMe(storage: KeyValueStorage, userId: string): Promise<Me | undefined> {
  return parseJson<Me>((await openProfile(storage, userId).readAllValues()).get('me'));
}

export function writeMe(storage: KeyValueStorage, me: Me): Promise<void> {
  return openProfile(storage, me.id).writeValues([['me', JSON.stringify(me)]]);
}

/** Deletes everything that the device holds for `userId`. A failing step does not stop the rest. */
export async function deleteUserData(services: SyncServices, userId: string): Promise<void> {
  await Promise.allSettled([
    new NamespacedStorage(services.keyValueStorage, getUserPrefix(userId)).removeAllValues(),
    services.photoStorage.removeUserPhotos(userId),
    services.clearImageCache(),
  ]);
}
