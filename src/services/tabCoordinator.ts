import { createNamedLocks } from './namedLocks';
import type { TabCoordinator } from './syncServices.types';

/** A phone runs one instance of the app, so a broadcast has no recipients. */
export const tabCoordinator: TabCoordinator = {
  runExclusive: createNamedLocks(),
  broadcastMessage: () => {},
  subscribeToMessages: () => () => {},
};
