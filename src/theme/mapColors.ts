const lightMapColors = {
  land: '#EDF1F6',
  grid: '#DDE4ED',
  water: '#BBD8F4',
  park: '#CFE7D0',
  building: '#DCE3EC',
  road: '#FFFFFF',
  roadCasing: '#D9E1EB',
  rail: '#C3CDDA',
  boundary: '#B3C0D0',
  streetLabel: '#566577',
  cityLabel: '#1D4670',
  viewerDot: '#2B8CFF',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#18202B',
  grid: '#232E3C',
  water: '#0E2A47',
  park: '#1A3530',
  building: '#212B39',
  road: '#344356',
  roadCasing: '#141B24',
  rail: '#3A485A',
  boundary: '#47586D',
  streetLabel: '#B0BDCC',
  cityLabel: '#B9D7F8',
  viewerDot: '#2B8CFF',
};

/** The base map of the web client and of Google Maps. Apple Maps cannot be recoloured. */
export function getMapColors(isDark: boolean): MapColors {
  return isDark ? darkMapColors : lightMapColors;
}
