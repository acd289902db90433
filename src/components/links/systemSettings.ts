import { Linking, Platform } from 'react-native';

const isWeb = Platform.OS === 'web';

export const LOCATION_SETTINGS_HINT = isWeb
  ? 'Allow location in your browser’s settings for this site.'
  : 'Allow location for Pinfolk in Settings.';

/** Undefined on the web, where a page cannot open the browser's settings. */
export const OPEN_SETTINGS_ACTION = isWeb
  ? undefined
  : { label: 'Open Settings', onPress: (): void => void Linking.openSettings() };
