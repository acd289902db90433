import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { deviceLocation } from '@/services/deviceLocation';
import { devicePhotoPicker } from '@/services/devicePhotoPicker';
import { createServerGeo } from '@/services/geo';
import { createServerRouting } from '@/services/routing';
import type { Services } from '@/services/services';
import { createSyncServices } from '@/services/syncServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services: Services = {
  ...createSyncServices(apiUrl),
  location: deviceLocation,
  photoPicker: devicePhotoPicker,
  createGeo: createServerGeo,
  createRouting: createServerRouting,
};

registerRootComponent(() => createElement(App, { services }));
