import { formatAverageStars, reviewContentSchema } from './review';

test.each([
  [{ reviewCount: 1, starSum: 5 }, 'en', '5.0'],
  [{ reviewCount: 20, starSum: 87 }, 'en', '4.4'],
  [{ reviewCount: 3, starSum: 14 }, 'id', '4,7'],
] as const)('formats the average of %j in "%s" as %s', (rating, language, expectedText) => {
  expect(formatAverageStars(rating, language)).toBe(expectedText);
});

test.each([0, 4.5, 6])('rejects %d stars', (stars) => {
  expect(reviewContentSchema.safeParse({ stars, comment: '' }).success).toBe(false);
});

test('reduces a run of blank lines in a comment to one', () => {
  const { comment } = reviewContentSchema.parse({ stars: 5, comment: 'Fast\n\n \n\nTidy\n' });

  expect(comment).toBe('Fast\n\nTidy');
});
