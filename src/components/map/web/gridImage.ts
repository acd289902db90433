import { GRID_CELL_SIZE } from './MapPlaceholder';

const GRID_IMAGE_PREFIX = 'grid:';

/** The id carries the colour, so a change of theme requests a new image. */
export function getGridImageId(color: string): string {
  return GRID_IMAGE_PREFIX + color;
}

/** Draws one transparent cell of the grid named by `imageId`. */
export function drawGridImage(imageId: string): ImageData {
  const context = document.createElement('canvas').getContext('2d');
  if (!context) throw new Error(`No 2D canvas context is available to draw image ${imageId}`);
  context.fillStyle = imageId.slice(GRID_IMAGE_PREFIX.length);
  context.fillRect(0, 0, GRID_CELL_SIZE, 1);
  context.fillRect(0, 0, 1, GRID_CELL_SIZE);
  return context.getImageData(0, 0, GRID_CELL_SIZE, GRID_CELL_SIZE);
}
