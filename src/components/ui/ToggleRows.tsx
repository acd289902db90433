import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

type ToggleRowProps = Pick<
  ListRowProps,
  'title' | 'titleLineCount' | 'subtitle' | 'icon' | 'leading' | 'style'
> &
  Omit<SwitchProps, 'label'>;

export function SwitchRow({
  isChecked,
  onChange,
  isDisabled,
  ...rowProps
}: ToggleRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          label={rowProps.title}
          isChecked={isChecked}
          onChange={onChange}
          isDisabled={isDisabled}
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
