import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { clearImageCache } from './imageCache';
import { keyValueStorage } from './keyValueStorage';
import { photoStorage } from './photoStorage';
import type { SyncServices } from './syncServices.types';
import { tabCoordinator } from './tabCoordinator';
import { tokenStorage } from './tokenStorage';

export function createSyncServices(apiUrl: string): SyncServices {
  // Otherwise NetInfo polls a Google host on iOS, for a value that the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl,
    keyValueStorage,
    tokenStorage,
    photoStorage,
    tabCoordinator,
    clearImageCache,
    fetch: (request, init) => fetch(request, init),
    openSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    getCurrentTime: Date.now,
    subscribeToConnectivity: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
