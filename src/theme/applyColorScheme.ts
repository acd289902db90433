import { Appearance } from 'react-native';

import type { ThemePreference } from './tokens';

/** Makes system-drawn interface (keyboard, pickers, scroll bars) follow `preference`. */
export function applyColorScheme(preference: ThemePreference): void {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
