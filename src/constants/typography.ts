/** Embedded by the expo-font config plugin. Chinese falls back to the system font. */
export const FONT_FAMILY = 'Gantari';

export const FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;
export type FontWeight = keyof typeof FONT_WEIGHTS;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
  /** Limits the system text size, so that large type still fits the width of a phone. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { fontSize: 50, lineHeight: 52, letterSpacing: -1.5, weight: 'medium', maxScale: 1 },
  title: { fontSize: 30, lineHeight: 36, letterSpacing: -0.5, weight: 'bold', maxScale: 1.3 },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: 0, weight: 'semibold', maxScale: 1.6 },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  secondary: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'regular', maxScale: 2 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest text scale at which a phone number fits between an avatar and a control. */
export const MAX_PHONE_TEXT_SCALE = 1.5;

/** The largest scale of text that cannot scroll, or that shares a line with buttons or a name. */
export const MAX_COMPACT_TEXT_SCALE = 1.4;

/** The largest text scale at which "Perkhidmatan" fits between a row's icons at 320 points. */
export const MAX_ROW_TEXT_SCALE = 1.75;
