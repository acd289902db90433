import type { ReactNode } from 'react';
import { Platform, Text, type TextProps } from 'react-native';

import { fonts, typography, useTheme, type ColorName, type TextVariant } from '@/theme';

/**
 * A browser's fallback font, for scripts that Montserrat lacks, takes its weight only from
 * `fontWeight`. Without `fontSynthesis`, that would also thicken Montserrat.
 */
const WEB_WEIGHT_STYLES = {
  [fonts.medium]: { fontWeight: '500', fontSynthesis: 'none' },
  [fonts.semiBold]: { fontWeight: '600', fontSynthesis: 'none' },
  [fonts.bold]: { fontWeight: '700', fontSynthesis: 'none' },
  [fonts.heading]: { fontWeight: '600', fontSynthesis: 'none' },
} as const;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        Platform.OS === 'web' && WEB_WEIGHT_STYLES[typography[variant].fontFamily],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
