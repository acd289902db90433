import type * as Native from './applyColorScheme';

export const applyColorScheme: typeof Native.applyColorScheme = (preference) => {
  document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
};
