import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { avatarColors, fonts, radii, useTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { AuthenticatedImage } from './AuthenticatedImage';

/** From this diameter an avatar has room for two initials. */
const TWO_INITIALS_MIN_SIZE = 44;
const RING_WIDTH = 2;
/** Kana, Han and Hangul characters, which are too wide for two to fit. */
const FULL_WIDTH_CHARACTER = /[\u3040-\u9fff\uac00-\ud7af]/;

export interface AvatarUser {
  id: string;
  displayName: string | null;
  avatarUrl?: string | null;
}

function getAvatarColor(userId: string): string | undefined {
  let hash = 0;
  for (const character of userId) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  return avatarColors[hash % avatarColors.length];
}

function getInitials(displayName: string, maxCount: number): string {
  const wordCount = FULL_WIDTH_CHARACTER.test(displayName) ? 1 : maxCount;
  const words = displayName.trim().split(/\s+/).slice(0, wordCount);
  return words.map((word) => Array.from(word)[0]?.toUpperCase() ?? '').join('');
}

interface AvatarProps {
  user: AvatarUser;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the user's name must appear in adjacent text or the enclosing control's label. */
export function Avatar({ user, size = 40, style }: AvatarProps): ReactNode {
  const initials = getInitials(user.displayName ?? '', size >= TWO_INITIALS_MIN_SIZE ? 2 : 1);
  const fontSize = Math.max(10, Math.round(size * (initials.length > 1 ? 0.34 : 0.38)));
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(user.id) },
        style,
      ]}
    >
      <AppText
        color="onArtwork"
        allowFontScaling={false}
        style={{ fontFamily: fonts.bold, fontSize, lineHeight: fontSize * 1.3 }}
      >
        {initials}
      </AppText>
      {user.avatarUrl ? (
        <AuthenticatedImage path={user.avatarUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

interface AvatarStackProps {
  users: readonly AvatarUser[];
  size?: number;
  maxCount?: number;
  /** The colour behind the stack. */
  ringColor?: ColorName;
}

export function AvatarStack({
  users,
  size = 22,
  maxCount = 3,
  ringColor = 'surface',
}: AvatarStackProps): ReactNode {
  const { colors } = useTheme();
  const visibleUsers = users.slice(0, maxCount);
  // Moves the initial of an overlapped avatar clear of the next one.
  const overlappedStyle = { paddingRight: size * 0.16 };
  return (
    <View aria-hidden style={styles.stack}>
      {visibleUsers.map((user, index) => (
        <View
          key={user.id}
          style={[
            styles.ring,
            {
              backgroundColor: colors[ringColor],
              marginLeft: index === 0 ? -RING_WIDTH : -size * 0.4,
            },
          ]}
        >
          <Avatar
            user={user}
            size={size}
            style={index < visibleUsers.length - 1 && overlappedStyle}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  stack: { flexDirection: 'row' },
  ring: { padding: RING_WIDTH, borderRadius: radii.round },
});
