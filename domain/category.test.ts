import { BUNDLED_CATEGORIES, getCategoryName } from './category';

test('returns the name in the requested language', () => {
  expect(getCategoryName({ names: { en: 'Plumbing', ms: 'Kerja paip' } }, 'ms')).toBe('Kerja paip');
});

test('falls back to English for a missing translation', () => {
  expect(getCategoryName({ names: { en: 'Plumbing', ms: 'Kerja paip' } }, 'zh')).toBe('Plumbing');
});

test('every parentId of the catalog is a top-level category', () => {
  const topLevelIds = BUNDLED_CATEGORIES.filter(({ parentId }) => parentId === null).map(
    ({ id }) => id,
  );

  expect(new Set(BUNDLED_CATEGORIES.map(({ parentId }) => parentId))).toEqual(
    new Set([null, ...topLevelIds]),
  );
});
