import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deviceFiles } from '@/services/deviceFiles';
import { deviceLocation } from '@/services/deviceLocation';
import { devicePhotoPicker } from '@/services/devicePhotoPicker';
import { createServerGeo } from '@/services/geo';
import { createServerRouting } from '@/services/routing';
import type { Services } from '@/services/services';
import { createSyncServices } from '@/services/syncServices';

import { API_PORT } from './apiPort';
import { DemoAccounts } from './DemoAccounts';
import { demoIdentityProviders } from './demoIdentityProviders';
import { demoLocation } from './demoLocation';
import { createDemoNotifications } from './demoNotifications';

/** The API runs on the machine that serves this bundle. */
function getApiUrl(): string {
  const bundlerUrl =
    Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundlerUrl).hostname}:${API_PORT}`;
}

const services: Services = {
  ...createSyncServices(getApiUrl()),
  location: process.env.EXPO_PUBLIC_REAL_LOCATION ? deviceLocation : demoLocation,
  photoPicker: devicePhotoPicker,
  files: deviceFiles,
  notifications: createDemoNotifications(),
  identityProviders: demoIdentityProviders,
  SignInFooter: DemoAccounts,
  createGeo: createServerGeo,
  createRouting: createServerRouting,
};

registerRootComponent(() => createElement(App, { services }));
