import type { Geo } from '@/services/geo';
import type { Routing } from '@/services/routing';
import type { Services } from '@/services/services';

import { createFakeFiles } from './files';
import { createFakeGeo } from './geo';
import { createFakeLocation } from './location';
import { createFakeNotifications } from './notifications';
import { createFakePhotoPicker } from './photoPicker';
import { createFakeRouting } from './routing';
import { createFakeSyncServices } from './syncServices';

export type FakeServicesOptions = NonNullable<Parameters<typeof createFakeSyncServices>[0]> & {
  geo?: Geo;
  routing?: Routing;
  location?: Services['location'];
  photoPicker?: Services['photoPicker'];
  /** Replaces any other service. */
  services?: Partial<Services>;
};

export function createFakeServices({
  geo = createFakeGeo(),
  routing = createFakeRouting(),
  location = createFakeLocation(),
  photoPicker = createFakePhotoPicker(),
  services,
  ...syncOptions
}: FakeServicesOptions = {}) {
  const syncServices = createFakeSyncServices(syncOptions);
  return {
    ...syncServices,
    location,
    photoPicker,
    files: createFakeFiles(),
    notifications: createFakeNotifications(),
    identityProviders: [],
    createGeo: () => geo,
    createRouting: () => routing,
    ...services,
  } as Services & typeof syncServices;
}
