// Renders the app icons and the splash image in assets/ from the logo's path.
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { lightColors } from '@/constants/colors';

/** The logo in a 40 × 40 box: a speech bubble that is also a map pin. */
const LOGO_PATH =
  'M20 0a20 20 0 0 1 20 20v15a5 5 0 0 1-5 5H20a20 20 0 0 1 0-40zm0 13a7 7 0 1 0 0 14 7 7 0 0 0 0-14z';

interface IconSpec {
  fileName: string;
  sizePx: number;
  /** The logo's width as a fraction of the image's. */
  logoFraction: number;
  color: string;
  background?: string;
}

const { brand, onImage } = lightColors;
const ICONS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, logoFraction: 0.58, color: onImage, background: brand },
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoFraction: 0.4, color: onImage },
  { fileName: 'splash-icon.png', sizePx: 1024, logoFraction: 0.62, color: brand },
  { fileName: 'notification-icon.png', sizePx: 96, logoFraction: 0.84, color: onImage },
];

for (const { fileName, sizePx, logoFraction, color, background } of ICONS) {
  const boxSize = 40 / logoFraction;
  const origin = (40 - boxSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${origin} ${origin} ${boxSize} ${boxSize}">
    <path d="${LOGO_PATH}" fill="${color}" fill-rule="evenodd"/></svg>`;
  writeFileSync(`assets/${fileName}`, new Resvg(svg, { background }).render().asPng());
}
