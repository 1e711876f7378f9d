import { createCompleteDraft } from '@tests/support/provider-drafts';

import { createEmptyDraft, validateDraft } from './provider-draft';

test('allows saving an empty draft', () => {
  expect(validateDraft(createEmptyDraft(), 'save')).toEqual([]);
});

test('allows publishing a complete draft', () => {
  expect(validateDraft(createCompleteDraft(), 'publish')).toEqual([]);
});

test('lists each missing field once, in display order', () => {
  expect(validateDraft(createEmptyDraft(), 'publish')).toEqual(
    ['name', 'category', 'location', 'description'].map((field) => ({ field, kind: 'missing' })),
  );
});

test('does not count surrounding whitespace towards the description', () => {
  const draft = createCompleteDraft({ description: ` ${'a'.repeat(19)}\n` });

  expect(validateDraft(draft, 'publish')).toEqual([{ field: 'description', kind: 'missing' }]);
});

test('treats a name of invisible characters as missing', () => {
  const draft = createCompleteDraft({ name: '\u200b\u200b\u200b' });

  expect(validateDraft(draft, 'publish')).toEqual([{ field: 'name', kind: 'missing' }]);
});

test.each(['save', 'publish'] as const)('rejects a name of 61 characters on "%s"', (operation) => {
  const draft = createCompleteDraft({ name: 'a'.repeat(61) });

  expect(validateDraft(draft, operation)).toEqual([{ field: 'name', kind: 'invalid' }]);
});
