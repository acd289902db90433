/** Translucent, so that it suits the land of both themes. */
export const MAP_GRID_COLOR = 'rgba(124, 143, 166, 0.16)';
export const VIEWER_DOT_COLOR = '#2B8CFF';

const lightMapColors = {
  land: '#EDF1F6',
  water: '#BBD8F4',
  park: '#CFE7D0',
  building: '#DCE3EC',
  road: '#FFFFFF',
  roadCasing: '#D9E1EB',
  rail: '#C3CDDA',
  boundary: '#B3C0D0',
  streetLabel: '#566577',
  cityLabel: '#1D4670',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#0E141C',
  water: '#112F50',
  park: '#132B26',
  building: '#161E29',
  road: '#2B3849',
  roadCasing: '#0B1016',
  rail: '#2B3849',
  boundary: '#47586D',
  streetLabel: '#B0BDCC',
  cityLabel: '#B9D7F8',
};

/** The base map of the web client and of Google Maps. Apple Maps cannot be recoloured. */
export function getMapColors(isDark: boolean): MapColors {
  return isDark ? darkMapColors : lightMapColors;
}
