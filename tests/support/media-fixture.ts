import { createConversation, createUser, type SeededUser } from '../../dev/seed/factories';
import { createVerifiedUpload } from '../../dev/seed/media-factories';
import { getDownloadUrls } from '../../functions/src/media/get-download-urls';
import { cacheSeed } from './cached-seed';
import { createHandlerContext } from './handler-context';

const seedMembers = cacheSeed(async (context) => {
  const owner = await createUser(context, { displayName: 'Aisyah' });
  const member = await createUser(context, { displayName: 'Hafiz' });
  const stranger = await createUser(context, { displayName: 'Arun' });
  const conversationId = await createConversation(context, { user: owner, peer: member });
  return { owner, member, stranger, conversationId };
});

/** A handler context in which "owner" and "member" share a conversation. */
export async function createMediaFixture() {
  const context = createHandlerContext();
  const { owner, member, stranger, conversationId } = await seedMembers(context);

  return {
    context,
    owner,
    member,
    stranger,
    conversationId,
    uploadFile: (purpose: string, user = owner) =>
      createVerifiedUpload(context, user, {
        purpose,
        conversationId: purpose === 'message' ? conversationId : null,
      }),
    async getUrls(objectPath: string, user: SeededUser) {
      const { urlsByPath } = await getDownloadUrls(context, { objectPaths: [objectPath] }, user);
      return urlsByPath[objectPath];
    },
    hasObject: async (key: string) =>
      (await context.gateways.objectStore.getMetadata(key)) !== null,
    /** Merges `fields` into the owner's document, and returns the change that a trigger receives. */
    async writeOwnerDocument(collectionName: string, fields: object) {
      const documentRef = context.firestore.doc(`${collectionName}/${owner.userId}`);
      const before = await documentRef.get();
      await documentRef.set(fields, { merge: true });
      return { before, after: await documentRef.get() };
    },
  };
}
