import { BUNDLED_CATEGORIES, listChildCategories } from '@domain/category';
import { MAX_SEARCH_TEXT_LENGTH } from '@domain/directory';
import {
  applyPlan,
  createIndexedListing,
  createListingPerSubcategory,
} from '@tests/support/indexed-listings';

import { MAX_BOX_QUERY_KEY_COUNT } from './firestore-index';
import { createSearchPlan } from './search-plan';
import { listTokens } from './tokens';

const SUBCATEGORIES = BUNDLED_CATEGORIES.filter(({ parentId }) => parentId !== null);
const LISTING_PER_SUBCATEGORY = createListingPerSubcategory();

const listPhrases = ({ names, keywords }) => [...Object.values(names), ...keywords];

function findListings(listings, text, categoryId = null) {
  return applyPlan(listings, createSearchPlan(text, categoryId));
}

function findCategoryIds(text, categoryId = null) {
  return findListings(LISTING_PER_SUBCATEGORY, text, categoryId).map(
    (listing) => listing.categoryId,
  );
}

function isFound(text, fields) {
  return (
    findListings([createIndexedListing({ categoryId: 'translation', ...fields })], text).length > 0
  );
}

describe('category names and keywords', () => {
  test.each([
    'paip bocor',
    'plumb',
    '水喉',
    '修水管',
    'Tukang Ledeng',
    'plumbers near me',
    'plumbing services',
    'tukang paip dekat sini',
    '找水喉',
    'leaking pipe',
    '附近的水喉师傅',
  ])('"%s" finds only plumbers', (text) => {
    expect(findCategoryIds(text)).toEqual(['plumbing']);
  });

  test('does not combine the words of two keywords if one phrase has them all', () => {
    expect(findCategoryIds('servis AC')).toEqual(['air-conditioning']);
  });

  test('does not use a whole catalog word as a prefix', () => {
    expect(findCategoryIds('cat')).not.toContain('catering');
  });

  test('every name and keyword finds its sub-category', () => {
    const missedPhrases = SUBCATEGORIES.flatMap((category) =>
      listPhrases(category).filter((phrase) => !findCategoryIds(phrase).includes(category.id)),
    );

    expect(missedPhrases).toEqual([]);
  });

  test("a category's whole name finds all of its sub-categories", () => {
    const expectedIds = listChildCategories(BUNDLED_CATEGORIES, 'care').map(({ id }) => id);

    expect(findCategoryIds('Family and pet care')).toEqual(expectedIds);
  });

  test("a word of a category's name does not find unrelated sub-categories", () => {
    expect(findCategoryIds('laundry')).toEqual(['laundry']);
  });

  test('keeps a stop word that helps name a category', () => {
    expect(findCategoryIds('car service')).toEqual(['car-repair']);
  });

  test('the category filter applies together with the text', () => {
    expect(findCategoryIds('aircond', 'vehicles')).toEqual(['car-repair']);
  });
});

describe('business names', () => {
  test.each([
    ['case', 'HAFIZ', 'Hafiz Jaya'],
    ['accents in the name', 'cafe', 'Café Élan'],
    ['accents in the query', 'élan', 'Cafe Elan'],
    ['full-width forms', 'ｆｉｘｆｏｎｅ　ＳＳ２', 'FixFone SS 2'],
    ['an added space', 'fix fone', 'FixFone'],
    ['an omitted space', 'ahkeong', 'Ah Keong Trading'],
    ['all spaces omitted', 'kekcikyam', 'Kek Cik Yam Trading'],
    ['a spelled-out ampersand', 'Kumar Lock and Key', 'Kumar Lock & Key'],
    ['word order', 'jaya hafiz', 'Hafiz Jaya'],
    ['an apostrophe', 'lees', 'Lee’s Corner'],
    ['an unfinished word', 'haf', 'Hafiz Jaya'],
    ['the start of a Chinese name omitted', '顺发', '永顺发工程'],
    ['spaces in Chinese', '永顺 工程', '永顺发工程'],
    ['a plural', 'mixers', 'Mixer Jaya'],
    ['a stop word inside a Chinese name', '阿修哥', '阿修哥'],
    ['mixed scripts', 'ABC永顺', '永顺 ABC'],
  ])('match despite %s', (_difference, text, name) => {
    expect(isFound(text, { name })).toBe(true);
  });

  test.each([
    ['the middle of a word', 'afiz', 'Hafiz Jaya'],
    ['a prefix of two letters', 'ha', 'Hafiz Jaya'],
    ['only some of the words', 'hafiz maju', 'Hafiz Jaya'],
    ['Chinese characters that are not adjacent', '永发', '永顺发工程'],
  ])('do not match by %s', (_reason, text, name) => {
    expect(isFound(text, { name })).toBe(false);
  });
});

test('words may come from the name, an offering and the category together', () => {
  const fields = { name: 'Hafiz', categoryId: 'plumbing', offeringTitles: ['Mixer tap'] };

  expect(isFound('hafiz mixer paip', fields)).toBe(true);
});

test('an offering and the name of its category match a keyword of another category', () => {
  expect(
    isFound('car battery', {
      name: 'Zulu',
      categoryId: 'car-repair',
      offeringTitles: ['Battery change'],
    }),
  ).toBe(true);
});

test('a word of the name and a keyword do not match the name of another category', () => {
  expect(isFound('servis AC', { name: 'Servis Kereta Ali', categoryId: 'car-repair' })).toBe(false);
});

test('limits the tokens of text that normalization expands', () => {
  const tokenLengths = listTokens('㌖'.repeat(60)).map(({ length }) => length);

  expect(Math.max(...tokenLengths)).toBe(MAX_SEARCH_TEXT_LENGTH);
});

test('text without words matches every listing', () => {
  expect(findCategoryIds(' ?! ')).toHaveLength(SUBCATEGORIES.length);
});

test('queries the index for the most selective word', () => {
  expect(createSearchPlan('tukang hafiz', null).queryKeys).toEqual(['tukanghafiz', 'hafiz']);
});

test("no catalog token exceeds Firestore's limit on query keys", () => {
  const tokens = BUNDLED_CATEGORIES.flatMap(listPhrases).flatMap(listTokens);

  const keyCounts = tokens.map((token) => createSearchPlan(token, null).queryKeys.length);

  expect(Math.max(...keyCounts)).toBeLessThanOrEqual(MAX_BOX_QUERY_KEY_COUNT);
});

test('finds a Chinese name of the maximum length', () => {
  const name = '永顺发工程行'.repeat(MAX_SEARCH_TEXT_LENGTH / 6);

  expect(isFound(name, { name })).toBe(true);
});
