import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radii, spacing, useIsWideLayout, useTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface SheetHeaderProps {
  title: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
}

export function SheetHeader({
  title,
  icon,
  iconColor = 'primary',
  onClose,
}: SheetHeaderProps): ReactNode {
  const { colors } = useTheme();
  const isDialog = useIsWideLayout();
  return (
    <View style={[styles.header, { backgroundColor: colors.surface }]}>
      {!isDialog && <View style={[styles.handle, { backgroundColor: colors.border }]} />}
      <View style={styles.titleRow}>
        {icon && <Icon name={icon} size={28} color={iconColor} />}
        <AppText
          role="heading"
          aria-level={2}
          variant="sectionTitle"
          color="textHeading"
          maxFontSizeMultiplier={1.6}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 10 },
  handle: { width: 40, height: 5, alignSelf: 'center', borderRadius: radii.round },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: layout.sheetMargin,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
