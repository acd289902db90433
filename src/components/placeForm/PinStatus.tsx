import type { ReactNode } from 'react';

import { AppText } from '@/components/ui';
import { type Coordinates, getDistanceMeters } from '@/domain/distance';
import { useDistanceFormatter } from '@/hooks/useDistanceFormatter';
import { useLocation } from '@/hooks/useLocation';

interface PinStatusProps {
  pinPosition: Coordinates | null;
  isPinAtDevice: boolean;
  /** The chosen city that the map shows. */
  cityName: string | undefined;
}

/** Says where the pin is, and how to move it. */
export function PinStatus({ pinPosition, isPinAtDevice, cityName }: PinStatusProps): ReactNode {
  const { position: viewerPosition, isLocating } = useLocation();
  const formatDistance = useDistanceFormatter();

  function getStatusText(): string {
    if (isPinAtDevice) return 'At your current position. Tap to move it.';
    if (cityName && !pinPosition) return `Tap the map to put the pin in ${cityName}.`;
    if (!pinPosition)
      return isLocating ? 'Finding your position…' : 'Tap the map to place the pin.';
    if (!viewerPosition) return 'Tap the map or drag the pin to move it.';
    const distance = formatDistance(getDistanceMeters(viewerPosition, pinPosition));
    return `${distance} from you. Tap to move the pin.`;
  }

  return (
    <AppText variant="caption" color="textSecondary" aria-live="polite">
      {getStatusText()}
    </AppText>
  );
}
