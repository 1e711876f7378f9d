import { formatNonBreakingPhone } from './format-phone';

test('separates the digit groups with no-break spaces', () => {
  expect(formatNonBreakingPhone('+60123456789')).toBe('+60\u00A012\u00A0345\u00A06789');
});
