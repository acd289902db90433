import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';
import type { TabParamList } from '@/navigation/types';
import { radii, useTheme } from '@/theme';

export const TAB_ICON_SIZE = { width: 56, height: 30 };

const ICON_NAMES: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Places: { focused: 'book-heart', unfocused: 'book-heart-outline' },
  Map: { focused: 'map', unfocused: 'map-outline' },
  Nearby: { focused: 'compass', unfocused: 'compass-outline' },
  Friends: { focused: 'account-multiple', unfocused: 'account-multiple-outline' },
  Profile: { focused: 'account-circle', unfocused: 'account-circle-outline' },
};

interface TabItemProps {
  tabName: keyof TabParamList;
  isFocused: boolean;
}

export function TabIcon({ tabName, isFocused }: TabItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, isFocused && { backgroundColor: colors.primaryContainer }]}>
      <Icon
        name={ICON_NAMES[tabName][isFocused ? 'focused' : 'unfocused']}
        size={24}
        color={isFocused ? 'primary' : 'textSecondary'}
      />
    </View>
  );
}

export function TabLabel({ tabName, isFocused }: TabItemProps): ReactElement {
  return (
    <AppText
      variant="smallLabel"
      color={isFocused ? 'primary' : 'textSecondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.label}
    >
      {tabName}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11 },
  pill: {
    ...TAB_ICON_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
