import { useMemo } from 'react';

import type { Geo } from '@/services/geo';
import { useServices } from '@/services/ServicesProvider';
import { useApi } from '@/store';

export function useGeo(): Geo {
  const services = useServices();
  const api = useApi();
  return useMemo(() => services.createGeo(api), [services, api]);
}
