import { useWindowDimensions } from 'react-native';

const WIDE_MIN_WIDTH = 900;
const REGULAR_MIN_WIDTH = 360;
const REGULAR_MAX_FONT_SCALE = 1.3;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH;
}

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > REGULAR_MAX_FONT_SCALE;
}

/** True when a line holds few characters: on a narrow phone, or with large text. */
export function useIsCompactLayout(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width < REGULAR_MIN_WIDTH || isLargeText;
}
