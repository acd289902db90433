import type { ComponentType } from 'react';

import type { ApiClient } from '@/api/client';
import type { FileService } from '@/services/files';
import type { Geo } from '@/services/geo';
import type { IdentityProvider } from '@/services/identity/types';
import type { LocationService } from '@/services/location';
import type { NotificationService } from '@/services/notifications';
import type { PhotoPicker } from '@/services/photoPicker';
import type { Routing } from '@/services/routing';
import type { SyncServices } from '@/services/syncServices.types';

/** Everything that the app needs from outside itself. An entry point builds it. */
export interface Services extends SyncServices {
  location: LocationService;
  photoPicker: PhotoPicker;
  files: FileService;
  /** Null where there is no push, as on the web. */
  notifications: NotificationService | null;
  identityProviders: readonly IdentityProvider[];
  /** Rendered under the sign-in form. */
  SignInFooter?: ComponentType;
  createGeo(api: ApiClient): Geo;
  createRouting(api: ApiClient): Routing;
}
