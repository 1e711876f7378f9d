export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const TRANSITION_DURATION_MS = 200;

/** A window of at most this height, such as that of an iPhone SE, gets compact layouts. */
export const SHORT_WINDOW_HEIGHT = 700;

export const RADII = { field: 14, card: 20, sheet: 28, pill: 999 } as const;

/** For third-party components, which cannot take a Unistyles style. */
export const FILL_STYLE = { flex: 1 } as const;

/**
 * For a child of a wrapping row. It fills its line, and moves to the next line if its content does
 * not fit. `flexShrink` would prevent that: Yoga gives the only flexible child a basis of 0.
 */
export const WRAPPING_FILL_STYLE = { flexGrow: 1, maxWidth: '100%' } as const;

export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.18)';

interface Corners {
  borderTopLeftRadius: number;
  borderTopRightRadius: number;
  borderBottomRightRadius: number;
  borderBottomLeftRadius: number;
}

export function createCorners(
  topLeft: number,
  topRight: number,
  bottomRight: number,
  bottomLeft: number,
): Corners {
  return {
    borderTopLeftRadius: topLeft,
    borderTopRightRadius: topRight,
    borderBottomRightRadius: bottomRight,
    borderBottomLeftRadius: bottomLeft,
  };
}

/** Dekat's asymmetric shape, scaled from the 20/26/8/20 corners of a 52-point button. */
export function createBrandCorners(size: number): Corners {
  const scale = size / 52;
  return createCorners(20 * scale, 26 * scale, 8 * scale, 20 * scale);
}
