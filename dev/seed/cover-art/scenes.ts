export const SCENE_WIDTH = 960;
export const SCENE_HEIGHT = 600;

export interface SceneStyle {
  hue: number;
  /** SVG path data in a square of ICON_BOX_SIZE. */
  iconPath: string;
}

const ICON_BOX_SIZE = 24;
const CREAM = '#FFF8EC';
const GROUND_Y = 520;

function createColor(hue: number, saturation: number, lightness: number): string {
  return `hsl(${hue % 360}, ${saturation}%, ${lightness}%)`;
}

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawIcon(iconPath: string, [x, y]: [number, number], size: number, fill: string): string {
  const transform = `translate(${x - size / 2} ${y - size / 2}) scale(${size / ICON_BOX_SIZE})`;
  return `<path d="${iconPath}" transform="${transform}" fill="${fill}"/>`;
}

function drawTree(x: number, scale: number): string {
  return `<g transform="translate(${x} ${GROUND_Y}) scale(${scale})">
    <rect x="-7" y="-110" width="14" height="112" rx="6" fill="#7A5A43"/>
    <circle cx="-32" cy="-122" r="42" fill="#2E8F66"/>
    <circle cx="34" cy="-128" r="46" fill="#36A173"/>
    <circle cy="-168" r="50" fill="#47B884"/></g>`;
}

function drawStreet({ hue }: SceneStyle): string {
  const drawBuilding = (index: number): string => {
    const height = 150 + ((index * 73 + hue * 7) % 190);
    return `<rect x="${index * 90 - 20}" y="${GROUND_Y - height}" width="82" height="${height + 10}"
      rx="8" fill="${createColor(hue, 48, 70 + (index % 2) * 5)}"/>`;
  };
  return `<linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${createColor(hue, 62, 62)}"/>
      <stop offset="1" stop-color="${createColor(hue + 25, 85, 90)}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="820" cy="190" r="64" fill="#FFE9A8"/>
    <g fill="#FFF" opacity=".7">
      <rect x="50" y="170" width="150" height="30" rx="15"/><circle cx="112" cy="168" r="28"/>
    </g>
    ${repeatShape(11, drawBuilding)}
    <rect y="${GROUND_Y}" width="100%" height="80" fill="${createColor(hue, 28, 30)}"/>
    <rect y="${GROUND_Y}" width="100%" height="14" fill="${createColor(hue, 25, 86)}"/>`;
}

function drawShopfront(style: SceneStyle): string {
  const { hue, iconPath } = style;
  const mainColor = createColor(hue, 68, 42);
  const darkColor = createColor(hue + 8, 60, 24);
  const drawAwningStripe = (index: number): string =>
    `<path d="M${237 + index * 54} 340h54v36a27 27 0 0 1-54 0z" fill="${index % 2 ? '#FFF' : mainColor}"/>`;
  const drawWindow = (index: number): string =>
    `<path d="M${280 + index * 340} 300v-90a30 30 0 0 1 60 0v90z" fill="${darkColor}"/>
    <path d="M${310 + index * 340} 180v120m-30-70h60" stroke="${CREAM}" stroke-width="5"/>
    <rect x="${282 + index * 268}" y="380" width="128" height="104" rx="8" fill="#FFDF91"/>`;
  return `${drawStreet(style)}${drawTree(130, 1.1)}${drawTree(840, 0.9)}
    <rect x="255" y="104" width="450" height="418" fill="${CREAM}"/>
    <rect x="238" y="84" width="484" height="28" rx="10" fill="${darkColor}"/>
    <rect x="255" y="360" width="450" height="162" fill="${darkColor}"/>
    ${repeatShape(2, drawWindow)}
    <rect x="438" y="380" width="84" height="142" fill="${mainColor}"/>
    <circle cx="505" cy="465" r="5" fill="${CREAM}"/>
    ${repeatShape(9, drawAwningStripe)}
    <circle cx="480" cy="226" r="102" fill="${mainColor}"/>
    ${drawIcon(iconPath, [480, 226], 140, '#FFF')}`;
}

function drawVan(style: SceneStyle): string {
  const { hue, iconPath } = style;
  const drawWheel = (index: number): string =>
    `<circle cx="${380 + index * 330}" cy="506" r="50" fill="#1B2A36"/>
    <circle cx="${380 + index * 330}" cy="506" r="22" fill="#DDE3E6"/>`;
  return `${drawStreet(style)}${drawTree(120, 1.25)}
    <path d="M630 280h90q24 0 36 22l44 84q10 18 10 38v66h-180z" fill="${CREAM}"/>
    <path d="M676 304h38q12 0 18 11l34 67h-90z" fill="${createColor(hue + 8, 60, 24)}"/>
    <rect x="786" y="420" width="24" height="26" rx="6" fill="#FFC94D"/>
    <rect x="280" y="160" width="380" height="330" rx="32" fill="${createColor(hue, 68, 38)}"/>
    <rect x="280" y="426" width="380" height="14" fill="${CREAM}"/>
    <rect x="268" y="472" width="554" height="34" rx="16" fill="#33434F"/>
    ${repeatShape(2, drawWheel)}
    ${drawIcon(iconPath, [472, 296], 200, '#FFF')}`;
}

function drawEmblem({ hue, iconPath }: SceneStyle): string {
  const drawPatternIcon = (index: number): string => {
    const row = Math.floor(index / 7);
    return drawIcon(iconPath, [(index % 7) * 160 + (row % 2) * 80, row * 130 + 40], 60, '#FFF');
  };
  return `<linearGradient id="fill" y2="1">
      <stop stop-color="${createColor(hue, 70, 50)}"/>
      <stop offset="1" stop-color="${createColor(hue + 20, 70, 28)}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fill)"/>
    <g fill-opacity=".14">${repeatShape(35, drawPatternIcon)}</g>
    <circle cx="480" cy="300" r="190" fill="${CREAM}"/>
    <circle cx="480" cy="300" r="168" fill="none" stroke="${createColor(hue, 68, 42)}" stroke-width="5"/>
    ${drawIcon(iconPath, [480, 300], 210, createColor(hue + 8, 66, 32))}`;
}

/** Each scene keeps its subject in the central square, which is all that a list tile shows. */
export const SCENES = [drawShopfront, drawVan, drawEmblem];
