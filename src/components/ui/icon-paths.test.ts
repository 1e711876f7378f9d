import { BUNDLED_CATEGORIES } from '@domain/category';

import iconPaths from './icon-paths.json';

test('holds the icon of every bundled category', () => {
  const iconNames = BUNDLED_CATEGORIES.map(({ icon }) => icon);

  expect(iconNames.filter((name) => !(name in iconPaths))).toEqual([]);
});
