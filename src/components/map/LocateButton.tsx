import type { ReactElement } from 'react';

import { LOCATION_SETTINGS_HINT, OPEN_SETTINGS_ACTION } from '@/components/links/systemSettings';
import { IconButton, showToast } from '@/components/ui';
import { type Coordinates, isWithinDistance } from '@/domain/distance';
import { useLocation } from '@/hooks/useLocation';
import { useServices } from '@/services/ServicesProvider';

/** A smaller correction is not worth interrupting a pan that the user has started. */
const MIN_MOVE_METERS = 100;

export function LocateButton({
  onLocate,
}: {
  onLocate: (position: Coordinates) => void;
}): ReactElement {
  const { location } = useServices();
  const { position, isLocating, requestPosition } = useLocation();

  async function locateViewer(): Promise<void> {
    // Reading a fresh position can take seconds, so the map first moves to the known one.
    if (position) onLocate(position);
    const freshPosition = await requestPosition();
    if (freshPosition) {
      const hasMoved = !position || !isWithinDistance(position, freshPosition, MIN_MOVE_METERS);
      if (hasMoved) onLocate(freshPosition);
    } else if ((await location.getPermission()) === 'granted') {
      showToast({
        variant: 'error',
        message: 'Couldn’t find where you are',
        detail: 'Check that location is turned on.',
      });
    } else {
      showToast({
        icon: 'crosshairs-off',
        message: 'Location is off',
        detail: LOCATION_SETTINGS_HINT,
        action: OPEN_SETTINGS_ACTION,
      });
    }
  }

  return (
    <IconButton
      variant="raised"
      icon={position ? 'crosshairs-gps' : 'crosshairs'}
      color={isLocating ? 'textSecondary' : 'primary'}
      label="Locate me"
      aria-busy={isLocating}
      onPress={locateViewer}
    />
  );
}
