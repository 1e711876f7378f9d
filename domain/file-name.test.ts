import fc from 'fast-check';

import { MAX_FILE_NAME_LENGTH, toDisplayFileName, toStoredFileName } from './file-name';

const anyName = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });

describe('toDisplayFileName', () => {
  test.each([
    ['../a.pdf', '../a.pdf'],
    ['报价 (1).PDF', '报价 (1).PDF'],
    ['invoice\u202Efdp.apk', 'invoicefdp.apk'],
    ['two\nlines.txt', 'two lines.txt'],
    ['', 'file'],
  ])('converts %j to %j', (fileName, expected) => {
    expect(toDisplayFileName(fileName)).toBe(expected);
  });

  test('keeps the extension of a long name', () => {
    expect(toDisplayFileName(`${'a'.repeat(500)}.xlsx`)).toMatch(/^a{115}\.xlsx$/);
  });

  test('returns a length that the rules accept', () => {
    fc.assert(
      fc.property(anyName, (fileName) => {
        const { length } = toDisplayFileName(fileName);
        return length >= 1 && length <= MAX_FILE_NAME_LENGTH;
      }),
    );
  });
});

describe('toStoredFileName', () => {
  test.each([
    ['../a.pdf', '__a.pdf'],
    ['..', '_'],
    [' ..', '_'],
    ['C:\\quotes\\a.pdf', 'C__quotes_a.pdf'],
    ['50% #1?.pdf', '50_ _1_.pdf'],
    ['报价 (1).PDF', '报价 (1).PDF'],
  ])('converts %j to %j', (fileName, expected) => {
    expect(toStoredFileName(fileName)).toBe(expected);
  });

  test('returns at most 255 bytes', () => {
    expect(Buffer.byteLength(toStoredFileName('𠀀'.repeat(200)))).toBeLessThanOrEqual(255);
  });
});
