import type { TextStyle } from 'react-native';

export type Gradient = readonly [string, string];

const lightColors = {
  primary: '#2468C4',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EEFB',
  background: '#F4F7FB',
  surface: '#FFFFFF',
  textHeading: '#1D4670',
  textPrimary: '#14202E',
  textSecondary: '#566577',
  border: '#D5E0EC',
  likeIn: '#CF2747',
  onLikeIn: '#FFFFFF',
  likeInContainer: '#FFF0F3',
  warning: '#7A4A00',
  warningContainer: '#FFF3DC',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE9E7',
  success: '#0F7359',
  badge: '#CF2747',
  ownMarker: '#2468C4',
  friendMarker: '#D9570F',
  /** Foreground on gradients, photos, markers and avatars, which are dark in both themes. */
  onArtwork: '#FFFFFF',
  artworkOverlay: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(12, 22, 35, 0.6)',
  skeleton: '#E1E9F3',
  /** Marks the words that match a search. */
  highlight: '#FFE08A',
  onHighlight: '#14202E',
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  primary: '#7DB6F7',
  onPrimary: '#0C1B2E',
  primaryContainer: '#22344A',
  background: '#10161E',
  surface: '#1B2430',
  textHeading: '#B9D7F8',
  textPrimary: '#EAF0F7',
  textSecondary: '#9DACBD',
  border: '#2E3B4B',
  likeIn: '#FF8097',
  onLikeIn: '#33101A',
  likeInContainer: '#3B2029',
  warning: '#FFD08A',
  warningContainer: '#3D2E12',
  error: '#FFB4AB',
  onError: '#3F0D09',
  errorContainer: '#40201E',
  success: '#6FD8B8',
  scrim: 'rgba(0, 0, 0, 0.66)',
  skeleton: '#273343',
};

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  headerGradient: Gradient;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  headerGradient: ['#2A72CF', '#1F5BB0'],
  shadows: {
    card: '0 3px 10px rgba(29, 70, 112, 0.12)',
    raised: '0 2px 10px rgba(29, 70, 112, 0.2)',
    floating: '0 6px 16px rgba(20, 48, 84, 0.28)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  headerGradient: ['#1E4C86', '#173A68'],
  shadows: {
    card: '0 3px 10px rgba(0, 0, 0, 0.24)',
    // A shadow alone does not separate a dark control from the dark map.
    raised: '0 0 0 1px rgba(157, 172, 189, 0.32), 0 3px 10px rgba(0, 0, 0, 0.4)',
    floating: '0 6px 16px rgba(0, 0, 0, 0.5)',
  },
};

/** Each has a contrast of at least 4.5:1 with `onArtwork`. */
export const avatarColors = [
  '#C24E1C',
  '#147D62',
  '#6243BF',
  '#BF3B7B',
  '#2468C4',
  '#9A5F2C',
  '#0E7490',
  '#52657D',
] as const;

export const fonts = {
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  heading: 'MontserratAlternates_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.heading, fontSize: 38, lineHeight: 46 },
  screenTitle: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 28 },
  sectionTitle: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 25 },
  // Place names in right-to-left scripts stay aligned with the details below them.
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, textAlign: 'left' },
  cardTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, textAlign: 'left' },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  input: { fontFamily: fonts.medium, fontSize: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 14, tile: 18, card: 24, sheet: 28, round: 999 } as const;

export const layout = {
  screenMargin: 16,
  sheetMargin: 20,
  minTouchTarget: 44,
  maxContentWidth: 680,
  maxGridWidth: 1200,
  /** Bottom padding that lets the last row of a list scroll clear of the floating button. */
  floatingButtonClearance: 96,
} as const;
