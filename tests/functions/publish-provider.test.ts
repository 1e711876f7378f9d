import { createHandlerContext } from '@tests/support/handler-context';

import { createPublishedProvider, createUser } from '../../dev/seed/factories';
import { loadCategories } from '../../functions/src/directory/load-categories';

async function createFixture() {
  const context = createHandlerContext();
  await loadCategories(context.firestore);
  const owner = await createUser(context, { displayName: 'Hafiz' });
  return {
    publishDraft: (fields = {}) => createPublishedProvider(context, owner, fields),
    getStatus: async () =>
      (await context.firestore.doc(`providers/${owner.userId}`).get()).get('status'),
  };
}

test('sets the status of a complete draft to "published"', async () => {
  const { publishDraft, getStatus } = await createFixture();

  await publishDraft();

  expect(await getStatus()).toBe('published');
});

test('names each invalid field', async () => {
  const { publishDraft } = await createFixture();

  await expect(
    publishDraft({ name: ' ', lat: null, lng: null, description: 'Too short' }),
  ).rejects.toMatchObject({
    code: 'profile-incomplete',
    details: { invalidFields: ['name', 'lat', 'lng', 'description'] },
  });
});

test('keeps the status "draft" when validation fails', async () => {
  const { publishDraft, getStatus } = await createFixture();

  await publishDraft({ lat: null, lng: null }).catch(() => {});

  expect(await getStatus()).toBe('draft');
});

test.each(['home-services', 'unknown'])(
  'rejects categoryId "%s", which is no sub-category',
  async (categoryId) => {
    const { publishDraft } = await createFixture();

    await expect(publishDraft({ categoryId })).rejects.toMatchObject({
      details: { invalidFields: ['categoryId'] },
    });
  },
);
