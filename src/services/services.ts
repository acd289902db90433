import type { ApiClient } from '@/api/client';
import type { Geo } from '@/services/geo';
import type { LocationService } from '@/services/location';
import type { PhotoPicker } from '@/services/photoPicker';
import type { Routing } from '@/services/routing';
import type { SyncServices } from '@/services/syncServices';

/** Everything that the app needs from outside itself. An entry point builds it. */
export interface Services extends SyncServices {
  location: LocationService;
  photoPicker: PhotoPicker;
  createGeo(api: ApiClient): Geo;
  createRouting(api: ApiClient): Routing;
}
