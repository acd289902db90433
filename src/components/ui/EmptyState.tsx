import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { CategoryTile } from './CategoryCover';
import type { IconName } from './Icon';
import type { Action } from './types';

/** In a shorter window, the action of a full-size state would be under the floating button. */
const FULL_SIZE_MIN_WINDOW_HEIGHT = 700;

/** The left, centre and right tiles of each illustration, as category id and icon. */
const ILLUSTRATIONS = {
  places: [
    ['cafe', 'coffee'],
    ['restaurant', 'silverware-fork-knife'],
    ['sight', 'bank'],
  ],
  search: [
    ['cafe', 'coffee'],
    ['hotel', 'magnify'],
    ['bar', 'glass-cocktail'],
  ],
  friends: [
    ['shop', 'heart'],
    ['hotel', 'account-multiple'],
    ['sight', 'map-marker'],
  ],
  inbox: [
    ['shop', 'heart'],
    ['hotel', 'email-open'],
    ['restaurant', 'silverware-fork-knife'],
  ],
  location: [
    ['sight', 'city-variant'],
    ['hotel', 'map-marker-radius'],
    ['bar', 'compass'],
  ],
  offline: [
    ['other', 'map-marker'],
    ['hotel', 'cloud-off-outline'],
    ['other', 'wifi-off'],
  ],
  locked: [
    ['other', 'map-marker'],
    ['hotel', 'lock'],
    ['other', 'eye-off'],
  ],
  error: [
    ['other', 'map-marker'],
    ['restaurant', 'alert-circle'],
    ['other', 'refresh'],
  ],
} as const satisfies Record<string, readonly (readonly [string, IconName])[]>;

type IllustrationName = keyof typeof ILLUSTRATIONS;

function Illustration({ name, tileSize }: { name: IllustrationName; tileSize: number }) {
  const { colors } = useTheme();
  const sideStyle = {
    height: tileSize * 1.2,
    marginHorizontal: -tileSize * 0.12,
    top: tileSize * 0.2,
  };
  const tileStyles = [
    [sideStyle, styles.leftTile],
    [styles.centerTile, { height: tileSize * 1.44, borderColor: colors.background }],
    [sideStyle, styles.rightTile],
  ];
  return (
    <View aria-hidden style={styles.illustration}>
      {ILLUSTRATIONS[name].map(([id, icon], index) => (
        <CategoryTile
          key={icon}
          category={{ id, icon }}
          size={index === 1 ? tileSize * 1.16 : tileSize}
          style={[{ borderRadius: tileSize * 0.27 }, tileStyles[index]]}
        />
      ))}
    </View>
  );
}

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
  const isSmall = isCompact || height < FULL_SIZE_MIN_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isSmall && styles.compact]}>
      <Illustration name={illustration} tileSize={isSmall ? 54 : 90} />
      <AppText
        role="heading"
        aria-level={2}
        variant={isSmall ? 'sectionTitle' : 'headline'}
        color="textHeading"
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
  compact: { paddingVertical: spacing.lg },
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xl,
  },
  leftTile: { transform: [{ rotate: '-12deg' }] },
  centerTile: { zIndex: 1, borderWidth: 4 },
  rightTile: { transform: [{ rotate: '12deg' }] },
  action: { marginTop: spacing.lg },
});
