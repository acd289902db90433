import { openURL } from 'expo-linking';
import { Linking } from 'react-native';

import { showToast } from '@/components/ui';
import { formatPhoneNumber } from '@/domain/phoneNumbers';

export async function openDialer(e164Number: string): Promise<void> {
  try {
    await openURL(`tel:${e164Number}`);
  } catch {
    showToast({
      variant: 'error',
      message: 'This device can’t make calls',
      detail: formatPhoneNumber(e164Number),
    });
  }
}

export async function openWebsite(url: string): Promise<void> {
  try {
    // On the web this opens a new tab, whereas expo-linking would replace the app's page.
    await Linking.openURL(url);
  } catch {
    showToast({ variant: 'error', message: 'The website couldn’t be opened', detail: url });
  }
}
