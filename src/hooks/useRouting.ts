import { useMemo } from 'react';

import type { Routing } from '@/services/routing';
import { useServices } from '@/services/ServicesProvider';
import { useApi } from '@/store';

export function useRouting(): Routing {
  const services = useServices();
  const api = useApi();
  return useMemo(() => services.createRouting(api), [services, api]);
}
