import { z } from 'zod';

export const MAX_PROMOTION_TITLE_LENGTH = 60;
export const MAX_PROMOTION_DETAIL_LENGTH = 300;

export const promotionSchema = z
  .object({
    id: z.string(),
    title: z.string().trim().min(1).max(MAX_PROMOTION_TITLE_LENGTH),
    detail: z.string().trim().max(MAX_PROMOTION_DETAIL_LENGTH),
    startsOn: z.iso.date(),
    endsOn: z.iso.date(),
  })
  .refine(({ startsOn, endsOn }) => endsOn >= startsOn, {
    path: ['endsOn'],
    message: 'endsOn must be on or after startsOn',
  });
export type Promotion = z.infer<typeof promotionSchema>;

/** Returns the calendar date at `instant` in the IANA zone `timeZone`, as YYYY-MM-DD. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  const [month, day, year] = instant
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}

export type PromotionStatus = 'scheduled' | 'active' | 'expired';

/** `today` is a calendar date as YYYY-MM-DD. Both `startsOn` and `endsOn` are inclusive. */
export function getPromotionStatus(
  { startsOn, endsOn }: Promotion,
  today: string,
): PromotionStatus {
  if (today < startsOn) return 'scheduled';
  return today > endsOn ? 'expired' : 'active';
}

function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getCalendarDate(new Date(0), timeZone);
    return true;
  } catch {
    return false;
  }
}

/**
 * Hermes on iOS rejects aliases that the server accepts, such as "Asia/Saigon". `promotions` are
 * then returned as they are, since the server has already filtered them.
 */
export function filterActivePromotions(
  promotions: Promotion[],
  timeZone: string,
  now: Date,
): Promotion[] {
  if (promotions.length === 0 || !isSupportedTimeZone(timeZone)) return promotions;
  const today = getCalendarDate(now, timeZone);
  return promotions.filter((promotion) => getPromotionStatus(promotion, today) === 'active');
}

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isSupportedTimeZone, 'timeZone must be an IANA time zone name');
