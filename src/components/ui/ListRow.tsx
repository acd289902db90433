import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with an avatar. */
  leading?: ReactNode;
  /** Defaults to a chevron in a row with `onPress`. Must be non-interactive in such a row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const iconBackground = isDestructive ? colors.errorContainer : colors.primaryContainer;
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: iconBackground }]}>
          <Icon name={icon} size={20} color={isDestructive ? 'error' : 'primary'} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'textPrimary'}>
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

type RowContentProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'style'>;

interface ToggleRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  isChecked,
  onChange,
  isDisabled,
  ...rowProps
}: ToggleRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native `Switch` does not read `aria-label`.
          accessibilityLabel={rowProps.title}
          value={isChecked}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={spacing.md}
          trackColor={{ false: colors.textSecondary, true: colors.primary }}
          thumbColor={colors.onArtwork}
          style={styles.switch}
          // react-native-web colours the thumb of a checked switch through its own prop.
          {...{ activeThumbColor: colors.textHeading }}
        />
      }
    />
  );
}

const CHECK_ICONS = {
  checkbox: { checked: 'checkbox-marked-circle', unchecked: 'checkbox-blank-circle-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

export function CheckboxRow({
  role = 'checkbox',
  isChecked,
  onChange,
  isDisabled,
  ...rowProps
}: ToggleRowProps & { role?: keyof typeof CHECK_ICONS }): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          name={CHECK_ICONS[role][isChecked ? 'checked' : 'unchecked']}
          size={26}
          color={isChecked && !isDisabled ? 'primary' : 'textSecondary'}
        />
      }
    />
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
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
  // On iOS a switch aligns itself to the top of its row.
  switch: { alignSelf: 'center' },
  divider: { height: 1 },
});
