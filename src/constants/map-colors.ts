const lightMapColors = {
  land: '#EEF1ED',
  park: '#D4EBD8',
  water: '#C5DFF2',
  road: '#FFFFFF',
  label: '#58646E',
  circleFill: 'rgba(0, 187, 119, 0.08)',
  circleStroke: 'rgba(0, 187, 119, 0.55)',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  ...lightMapColors,
  land: '#171B1A',
  park: '#16291F',
  water: '#132837',
  road: '#2C3230',
  label: '#A3ADB3',
};

/** The conventional blue of a position marker, in both themes. */
export const USER_POSITION_COLORS = { dot: '#1F74F0', halo: 'rgba(31, 116, 240, 0.2)' };

export function getMapColors(isDark: boolean): MapColors {
  return isDark ? darkMapColors : lightMapColors;
}
