import { encodePng } from '@tests/support/fake-device/png';

import { compositeOnWhite, decodePng, hasTransparency } from './rgba-image';

const RED = [255, 0, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];

function compositeRows(rows: number[][][]) {
  const [, base64] = compositeOnWhite(decodePng(encodePng(rows))).split(',');
  return Buffer.from(base64, 'base64');
}

test.each([
  [[RED, RED], false],
  [[RED, TRANSPARENT], true],
])('hasTransparency of the pixels %j is %s', (row, expected) => {
  expect(hasTransparency(decodePng(encodePng([row])))).toBe(expected);
});

test.each([
  ['a transparent pixel', TRANSPARENT, [255, 255, 255, 255]],
  ['an opaque pixel', [10, 20, 30, 255], [30, 20, 10, 255]],
  ['a translucent pixel', [255, 0, 0, 51], [204, 204, 255, 255]],
])('composites %s on white', (_description, rgba, expectedBgra) => {
  const bmp = compositeRows([[rgba]]);

  expect([...bmp.subarray(bmp.readUInt32LE(10))]).toEqual(expectedBgra);
});

test('declares the size of a BMP whose top row is first', () => {
  const bmp = compositeRows([
    [RED, RED, RED],
    [RED, RED, RED],
  ]);

  expect([bmp.readInt32LE(18), bmp.readInt32LE(22)]).toEqual([3, -2]);
});
