import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useIsLargeText, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  /** Truncates `title` after this many lines. */
  titleLineCount?: number;
  subtitle?: string;
  /** Omitted with large text, which needs the width. */
  icon?: IconName;
  /** Replaces `icon`, for example with an avatar. */
  leading?: ReactNode;
  /** Defaults to a chevron in a row with `onPress`. Must be non-interactive in such a row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  titleLineCount,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const iconBackground = isDestructive ? colors.errorContainer : colors.primaryContainer;
  const content = (
    <>
      {leading}
      {icon && !isLargeText && (
        <View style={[styles.iconCircle, { backgroundColor: iconBackground }]}>
          <Icon name={icon} size={20} color={isDestructive ? 'error' : 'primary'} />
        </View>
      )}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? 'error' : 'textPrimary'}
          numberOfLines={titleLineCount}
          style={styles.title}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined && touchableProps.onPress ? <Icon name="chevron-right" /> : trailing}
    </>
  );

  if (!touchableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      {...touchableProps}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  iconCircle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  text: { flex: 1 },
  // A title in a right-to-left script stays aligned with its subtitle.
  title: { textAlign: 'left' },
});
