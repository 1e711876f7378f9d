import { Resvg } from '@resvg/resvg-js';

/** Returns a PNG in base64. Each pixel of `rows` is [red, green, blue, alpha], from 0 to 255. */
export function encodePng(rows: number[][][]) {
  const rectangles = rows.flatMap((row, y) =>
    row.map(
      ([red, green, blue, alpha], x) =>
        `<rect x="${x}" y="${y}" width="1" height="1" fill="rgba(${red},${green},${blue},${alpha / 255})"/>`,
    ),
  );
  const size = `width="${rows[0].length}" height="${rows.length}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${rectangles.join('')}</svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng().toString('base64');
}
