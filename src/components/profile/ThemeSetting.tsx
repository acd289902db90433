import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, SegmentedControl } from '@/components/ui';
import { usePreference } from '@/store';
import { spacing } from '@/theme';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSetting(): ReactNode {
  const [theme, setTheme] = usePreference('theme');
  return (
    <View style={styles.setting}>
      <ListRow icon="theme-light-dark" title="Theme" />
      <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { paddingBottom: spacing.md },
});
