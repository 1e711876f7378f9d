import { extractPhoneNumbers, formatPhoneInput, normalizePhoneNumber } from './phone';

describe('normalizePhoneNumber', () => {
  test.each([
    ['a national number', '012-345 6789', 'MY', '+60123456789'],
    ['a trunk prefix after the calling code', '+60 012-345 6789', 'MY', '+60123456789'],
    ['a calling code without "+"', '6012-345 6789', 'MY', '+60123456789'],
    ['an 011 number', '011-2345 6789', 'MY', '+601123456789'],
    ['an Indonesian number', '0812-3456-7890', 'ID', '+6281234567890'],
    ['an international prefix', '0065 8123 4567', 'MY', '+6581234567'],
    ['bidirectional embedding marks', '\u202a+60 12\u2011345 6789\u202c', 'MY', '+60123456789'],
    ['a left-to-right mark', '+60\u200e12-345 6789', 'MY', '+60123456789'],
    ['a full-width plus sign', '＋65 8123 4567', 'MY', '+6581234567'],
    ['full-width digits', '０１２３４５６７８９', 'MY', '+60123456789'],
    ['a trailing label', '012-3456789 (home)', 'MY', '+60123456789'],
  ])('accepts %s', (_description, input, region, expected) => {
    expect(normalizePhoneNumber(input, region)).toBe(expected);
  });

  test.each([
    ['an 011 number that is a digit short', '011-234 5678', 'MY'],
    ["another country's national number", '8123 4567', 'MY'],
    ['a USSD code', '*123#', 'ID'],
    ['an emergency number', '999', 'MY'],
    ['empty input', '', 'MY'],
  ])('rejects %s', (_description, input, region) => {
    expect(normalizePhoneNumber(input, region)).toBeNull();
  });
});

describe('extractPhoneNumbers', () => {
  test.each([
    '012-3456789 / 019-8765432',
    '0123456789/0198765432',
    '012-345 6789, +60 19-876 5432',
    '０１２３４５６７８９，０１９８７６５４３２',
    '012-3456789 atau 019-8765432',
    '0123456789 0198765432',
  ])('finds both numbers in "%s"', (field) => {
    expect(extractPhoneNumbers(field, 'MY')).toEqual(['+60123456789', '+60198765432']);
  });

  test.each(['012-3456789 (home)', '012-3456789,,102', '012/3456789'])(
    'finds one number in "%s"',
    (field) => {
      expect(extractPhoneNumbers(field, 'MY')).toEqual(['+60123456789']);
    },
  );

  test.each(['*123#', '999', ''])('finds no number in "%s"', (field) => {
    expect(extractPhoneNumbers(field, 'MY')).toEqual([]);
  });
});

describe('formatPhoneInput', () => {
  test.each([
    ['0123456789', '012-345 6789'],
    ['123456789', '12 345 6789'],
    ['１２３４', '12 34'],
    ['', ''],
  ])('formats "%s" as "%s"', (text, expected) => {
    expect(formatPhoneInput({ region: 'MY', text }).text).toBe(expected);
  });

  test('ends an area code with a digit, so that backspace can delete it', () => {
    expect(formatPhoneInput({ region: 'ID', text: '021' }).text).toBe('021');
  });

  test('takes the region from a pasted international number', () => {
    expect(formatPhoneInput({ region: 'MY', text: '+65 8123 4567' })).toEqual({
      region: 'SG',
      text: '8123 4567',
    });
  });

  test.each(['+6281234567890', '+60 012-345 6789', '60123456789', '006581234567', '+390236618300'])(
    'preserves the number when "%s" is typed one character at a time',
    (typedText) => {
      const { region, text } = Array.from(typedText).reduce(
        (input, character) => formatPhoneInput({ ...input, text: input.text + character }),
        { region: 'MY', text: '' },
      );

      expect(normalizePhoneNumber(text, region)).toBe(normalizePhoneNumber(typedText, 'MY'));
    },
  );
});
