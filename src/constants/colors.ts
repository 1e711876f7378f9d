export const lightColors = {
  background: '#FFFFFF',
  surface: '#F2F4F5',
  border: '#E3E7E9',
  foreground: '#1B2A36',
  foregroundMuted: '#58646E',
  /** For fills only. Its contrast is too low for text. */
  brand: '#00BB77',
  onBrand: '#03241A',
  accent: '#00734A',
  accentContainer: '#DDF7EB',
  promotion: '#6A2FD0',
  promotionContainer: '#F1E9FF',
  error: '#C62F35',
  errorContainer: '#FDEEEE',
  warning: '#7A5200',
  warningContainer: '#FFF3D6',
  /** For rating stars only. */
  star: '#C27C00',
  /** Dims the content behind a sheet, or the image behind a control. */
  scrim: 'rgba(0, 0, 0, 0.45)',
  /** For icons and text on a photo or a category gradient. */
  onImage: '#FFFFFF',
  /** The media viewer is black in both themes. Its bars keep onImage legible on a white photo. */
  viewerBackground: '#000000',
  viewerBar: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#0D0F0E',
  surface: '#1B1E1D',
  border: '#2A2F2D',
  foreground: '#EEF4F2',
  foregroundMuted: '#A3ADB3',
  accent: '#3DDC9F',
  accentContainer: '#0E3B2B',
  promotion: '#C7A6FF',
  promotionContainer: '#2A1D45',
  error: '#FF8585',
  errorContainer: '#351617',
  warning: '#F5C564',
  warningContainer: '#33280D',
  star: '#F5B83D',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Pairs of a content color and the container color that it is legible on. */
export const TONES = {
  neutral: { content: 'foregroundMuted', container: 'surface' },
  accent: { content: 'accent', container: 'accentContainer' },
  brand: { content: 'onBrand', container: 'brand' },
  promotion: { content: 'promotion', container: 'promotionContainer' },
  error: { content: 'error', container: 'errorContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

export interface ColorPair {
  content: ColorName;
  container: ColorName;
}
