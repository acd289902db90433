import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { deviceFiles } from '@/services/deviceFiles';
import { deviceLocation } from '@/services/deviceLocation';
import { createDeviceNotifications } from '@/services/deviceNotifications';
import { devicePhotoPicker } from '@/services/devicePhotoPicker';
import { createServerGeo } from '@/services/geo';
import { createIdentityProviders } from '@/services/identity/providers';
import { createServerRouting } from '@/services/routing';
import type { Services } from '@/services/services';
import { createSyncServices } from '@/services/syncServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services: Services = {
  ...createSyncServices(apiUrl),
  location: deviceLocation,
  photoPicker: devicePhotoPicker,
  files: deviceFiles,
  notifications: createDeviceNotifications(),
  identityProviders: createIdentityProviders({
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    appleServicesId: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    appleRedirectUri: process.env.EXPO_PUBLIC_APPLE_REDIRECT_URI,
  }),
  createGeo: createServerGeo,
  createRouting: createServerRouting,
};

registerRootComponent(() => createElement(App, { services }));
