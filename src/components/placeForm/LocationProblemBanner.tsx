import type { ReactNode } from 'react';

import { LOCATION_SETTINGS_HINT, OPEN_SETTINGS_ACTION } from '@/components/links/systemSettings';
import { Banner } from '@/components/ui';
import { useLocation } from '@/hooks/useLocation';

export function LocationProblemBanner(): ReactNode {
  const { permission, hasFailed } = useLocation();
  if (hasFailed) {
    return (
      <Banner variant="warning" message="Couldn’t find where you are. Place the pin by hand." />
    );
  }
  if (permission !== 'denied' && permission !== 'blocked') return null;
  return (
    <Banner
      variant="warning"
      icon="crosshairs-off"
      title="Location is off"
      message={`${LOCATION_SETTINGS_HINT} Or place the pin by hand.`}
      action={OPEN_SETTINGS_ACTION}
    />
  );
}
