import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native';

import { useTheme } from '@/theme';

import type { IconName } from './Icon';

const GLYPH_SIZE = 22;
const CELL_WIDTH = 56;
const CELL_HEIGHT = 46;
const TILT_RADIANS = -0.24;

interface IconPatternProps {
  icons: readonly IconName[];
  opacity?: number;
}

function buildPatternText(icons: readonly IconName[], columnCount: number, rowCount: number) {
  const glyphs = icons.map((icon) =>
    String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[icon])),
  );
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    // Centred rows that alternate in length are offset by half a cell.
    Array.from(
      { length: columnCount + (rowIndex % 2) },
      (_column, columnIndex) => glyphs[(columnIndex + rowIndex * 2) % glyphs.length],
    ).join(''),
  ).join('\n');
}

/** Fills its parent with tilted rows of icons. It is one text node, so it is cheap in long lists. */
export function IconPattern({ icons, opacity = 0.16 }: IconPatternProps): ReactNode {
  const { colors } = useTheme();
  const [columnCount, setColumnCount] = useState(0);
  const [rowCount, setRowCount] = useState(0);

  // The counts only grow, so a collapsing parent does not shift the pattern.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const sine = Math.abs(Math.sin(TILT_RADIANS));
    const requiredColumnCount = Math.ceil((layout.width + layout.height * sine) / CELL_WIDTH) + 1;
    const requiredRowCount = Math.ceil((layout.height + layout.width * sine) / CELL_HEIGHT) + 1;
    setColumnCount((count) => Math.max(count, requiredColumnCount));
    setRowCount((count) => Math.max(count, requiredRowCount));
  }

  const width = (columnCount + 2) * CELL_WIDTH;
  const height = rowCount * CELL_HEIGHT;

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.clip}>
      <Text
        allowFontScaling={false}
        style={[
          styles.glyphs,
          { width, height, marginLeft: -width / 2, marginTop: -height / 2 },
          { color: colors.onArtwork, opacity },
        ]}
      >
        {buildPatternText(icons, columnCount, rowCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  glyphs: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    fontFamily: MaterialCommunityIcons.getFontFamily(),
    fontSize: GLYPH_SIZE,
    lineHeight: CELL_HEIGHT,
    letterSpacing: CELL_WIDTH - GLYPH_SIZE,
    textAlign: 'center',
    userSelect: 'none',
    transform: [{ rotate: `${TILT_RADIANS}rad` }],
  },
});
