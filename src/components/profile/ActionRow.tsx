import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui';
import type { BlockingAction } from '@/hooks/useBlockingAction';
import { useTheme } from '@/theme';

/** A row that runs `action` without leaving the screen. */
export function ActionRow({
  action,
  ...rowProps
}: ListRowProps & { action: BlockingAction }): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      onPress={action.runAction}
      disabled={action.isPending}
      aria-busy={action.isPending}
      trailing={action.isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
    />
  );
}
