import { extractVerificationCode } from './auth';

test.each([
  ['481', '481'],
  ['481 907', '481907'],
  ['４８１９０７', '481907'],
  ['RM0.00 481907 is your Dekat code.', '481907'],
])('extracts the code of "%s"', (input, expected) => {
  expect(extractVerificationCode(input)).toBe(expected);
});
