import UPNG from '@pdf-lib/upng';
import { fromByteArray, toByteArray } from 'base64-js';

const BYTES_PER_PIXEL = 4;
const MAX_CHANNEL_VALUE = 255;
const BMP_FILE_HEADER_BYTES = 14;
const BMP_INFO_HEADER_BYTES = 40;
const BMP_PIXEL_OFFSET = BMP_FILE_HEADER_BYTES + BMP_INFO_HEADER_BYTES;

export interface RgbaImage {
  width: number;
  height: number;
  /** Rows from top to bottom. The colors are not premultiplied by alpha. */
  pixels: Uint8Array;
}

export function decodePng(base64: string): RgbaImage {
  const png = UPNG.decode(toByteArray(base64).buffer as ArrayBuffer);
  const [frame] = UPNG.toRGBA8(png);
  if (frame === undefined) throw new Error('The PNG has no frame');
  return { width: png.width, height: png.height, pixels: new Uint8Array(frame) };
}

export function hasTransparency({ pixels }: RgbaImage): boolean {
  return pixels.some((value, index) => index % BYTES_PER_PIXEL === 3 && value < MAX_CHANNEL_VALUE);
}

/** Returns a data URI. The format is BMP, because compressing a PNG in JavaScript is slow. */
export function compositeOnWhite({ width, height, pixels }: RgbaImage): string {
  const bmp = allocateBmp(width, height);
  const bgraPixels = new Uint8ClampedArray(bmp.buffer, BMP_PIXEL_OFFSET);
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    const opacity = (pixels[offset + 3] ?? 0) / MAX_CHANNEL_VALUE;
    const background = MAX_CHANNEL_VALUE * (1 - opacity);
    bgraPixels[offset] = (pixels[offset + 2] ?? 0) * opacity + background;
    bgraPixels[offset + 1] = (pixels[offset + 1] ?? 0) * opacity + background;
    bgraPixels[offset + 2] = (pixels[offset] ?? 0) * opacity + background;
    bgraPixels[offset + 3] = MAX_CHANNEL_VALUE;
  }
  return `data:image/bmp;base64,${fromByteArray(bmp)}`;
}

/** Returns an uncompressed 32-bit BMP file with its headers written. */
function allocateBmp(width: number, height: number): Uint8Array {
  const bmp = new Uint8Array(BMP_PIXEL_OFFSET + width * height * BYTES_PER_PIXEL);
  const header = new DataView(bmp.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bmp.length, true);
  header.setUint32(10, BMP_PIXEL_OFFSET, true);
  header.setUint32(14, BMP_INFO_HEADER_BYTES, true);
  header.setInt32(18, width, true);
  header.setInt32(22, -height, true); // A negative height stores the top row first.
  header.setUint16(26, 1, true); // The plane count.
  header.setUint16(28, BYTES_PER_PIXEL * 8, true);
  return bmp;
}
