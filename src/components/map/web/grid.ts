// The faint grid that is drawn wherever the map has no data.
import type { ViewStyle } from 'react-native';

import { MAP_GRID_COLOR, type MapColors } from '@/theme/mapColors';

const CELL_SIZE = 32;

/** The grid as CSS, which react-native-web passes through. */
export function getGridStyle({ land }: MapColors): ViewStyle {
  const gridLine = `${MAP_GRID_COLOR} 1px, transparent 1px`;
  return {
    backgroundColor: land,
    backgroundImage: `linear-gradient(${gridLine}), linear-gradient(90deg, ${gridLine})`,
    backgroundSize: `${CELL_SIZE}px ${CELL_SIZE}px`,
  };
}

/** One transparent cell of the grid, as a MapLibre pattern. */
export function drawGridImage(): ImageData {
  const context = document.createElement('canvas').getContext('2d');
  if (!context) throw new Error('No 2D canvas context is available to draw the grid');
  context.fillStyle = MAP_GRID_COLOR;
  context.fillRect(0, 0, CELL_SIZE, 1);
  context.fillRect(0, 1, 1, CELL_SIZE);
  return context.getImageData(0, 0, CELL_SIZE, CELL_SIZE);
}
