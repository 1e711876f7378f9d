import { filterActivePromotions, getPromotionStatus, promotionSchema } from './promotion';

const PROMOTION = {
  id: 'a',
  title: '15% off',
  detail: '',
  startsOn: '2027-01-10',
  endsOn: '2027-01-31',
};

const isActiveAt = (instant: string, timeZone: string) =>
  filterActivePromotions([PROMOTION], timeZone, new Date(instant)).length === 1;

describe.each([
  ['Asia/Kuala_Lumpur', '+08:00'],
  ['Asia/Jakarta', '+07:00'],
  ['America/Los_Angeles', '-08:00'],
])('a promotion of a provider in %s', (timeZone, utcOffset) => {
  test('starts at midnight in that zone', () => {
    expect(isActiveAt(`2027-01-09T23:59:59.999${utcOffset}`, timeZone)).toBe(false);
    expect(isActiveAt(`2027-01-10T00:00:00${utcOffset}`, timeZone)).toBe(true);
  });

  test('ends at midnight in that zone', () => {
    expect(isActiveAt(`2027-01-31T23:59:59.999${utcOffset}`, timeZone)).toBe(true);
    expect(isActiveAt(`2027-02-01T00:00:00${utcOffset}`, timeZone)).toBe(false);
  });
});

test.each([
  ['2027-01-09', 'scheduled'],
  ['2027-01-20', 'active'],
  ['2027-02-01', 'expired'],
])('has on %s the status "%s"', (today, expectedStatus) => {
  expect(getPromotionStatus(PROMOTION, today)).toBe(expectedStatus);
});

test('accepts endsOn equal to startsOn', () => {
  expect(promotionSchema.safeParse({ ...PROMOTION, endsOn: '2027-01-10' }).success).toBe(true);
});

test('rejects endsOn before startsOn', () => {
  expect(promotionSchema.safeParse({ ...PROMOTION, endsOn: '2027-01-09' }).success).toBe(false);
});

test('keeps the promotions if the runtime does not support the time zone', () => {
  expect(filterActivePromotions([PROMOTION], 'Asia/Unknown', new Date(0))).toEqual([PROMOTION]);
});
