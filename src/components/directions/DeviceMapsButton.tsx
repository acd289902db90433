import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Button, showToast } from '@/components/ui';
import { buildDeviceMapsUrl } from '@/domain/deviceMaps';
import type { Coordinates } from '@/domain/distance';
import type { TravelMode } from '@/services/routing';

interface DeviceMapsButtonProps {
  destination: Coordinates;
  mode: TravelMode;
}

export function DeviceMapsButton({ destination, mode }: DeviceMapsButtonProps): ReactElement {
  async function openDeviceMaps(): Promise<void> {
    const provider = Platform.OS === 'ios' ? 'apple' : 'google';
    try {
      await Linking.openURL(buildDeviceMapsUrl(provider, destination, mode));
    } catch {
      showToast({ variant: 'error', message: 'No maps app could be opened' });
    }
  }

  return <Button icon="open-in-new" label="Open in device maps" onPress={openDeviceMaps} />;
}
