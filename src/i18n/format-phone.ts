import { formatPhoneNumber } from '@domain/phone';

const NO_BREAK_SPACE = '\u00A0';

/** Formats the E.164 number `phone` for a sentence, in which it must stay on one line. */
export function formatNonBreakingPhone(phone: string): string {
  return formatPhoneNumber(phone).replaceAll(' ', NO_BREAK_SPACE);
}
