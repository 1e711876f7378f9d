import { darkColors, lightColors } from '@/constants/colors';

/** The Call screen is dark in both themes. */
export const CALL_COLORS = {
  gradient: [darkColors.accentContainer, '#06130E'],
  ring: 'rgba(0, 187, 119, 0.12)',
  status: '#BFE3D3',
  warning: darkColors.warning,
  control: 'rgba(255, 255, 255, 0.14)',
  selectedControl: lightColors.background,
  accept: lightColors.brand,
  end: lightColors.error,
} as const;
