import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useIsLargeText } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import type { Action } from './types';

/** In a shorter window, the action of a full-size state would be under the floating button. */
const FULL_SIZE_MIN_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
  /** Reduces the size, for use between other content or in a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration = 'places',
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isSmall = isCompact || isLargeText || height < FULL_SIZE_MIN_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isSmall && styles.compact, isLargeText && styles.fullWidth]}>
      <Illustration name={illustration} tileSize={isSmall ? 54 : 90} />
      <AppText
        role="heading"
        aria-level={2}
        variant={isSmall ? 'sectionTitle' : 'headline'}
        color="textHeading"
        maxFontSizeMultiplier={1.6}
        isCentered
      >
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'illustration' | 'message' | 'isCompact'> {
  title?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Something went wrong',
  illustration = 'error',
  onRetry,
  ...emptyStateProps
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      {...emptyStateProps}
      title={title}
      illustration={illustration}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 342,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 56,
  },
  fullWidth: { maxWidth: '100%', paddingHorizontal: 0 },
  compact: { paddingVertical: spacing.lg },
  action: { marginTop: spacing.lg },
});
