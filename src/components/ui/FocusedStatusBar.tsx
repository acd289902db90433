import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Sets the status bar's content colour while the enclosing screen is focused. */
export function FocusedStatusBar({ contentStyle }: { contentStyle: 'light' | 'dark' }): ReactNode {
  return useIsFocused() ? <StatusBar style={contentStyle} /> : null;
}
