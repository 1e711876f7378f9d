import { randomUUID } from 'node:crypto';

import type { Attachment } from '@domain/attachment';
import { getMemberIds } from '@domain/conversation';
import { getObjectPath, MEDIA_KINDS, type MediaKind } from '@domain/media';

import { createChatFixture } from './fake-client';

/** A chat fixture whose peer can send attachments. */
export async function createAttachmentFixture() {
  const fixture = await createChatFixture();
  const { server, user, peer, conversationId, client } = fixture;

  function receiveAttachment(kind: MediaKind, fields: Partial<Attachment> = {}, body = '') {
    const id = randomUUID();
    const objectPath = getObjectPath('message', peer.userId, id);
    const attachment = {
      objectPath,
      fileName: 'Quote.pdf',
      mime: MEDIA_KINDS[kind].defaultMime,
      sizeBytes: 2048,
      width: null,
      height: null,
      durationSec: null,
      ...fields,
    };
    server.media.verifiedPaths.add(objectPath);
    server.chat.commitMessage({
      id,
      conversationId,
      senderId: peer.userId,
      memberIds: getMemberIds(user.userId, peer.userId),
      content: { kind, body, attachment },
    });
    return { messageId: id, objectPath, reference: { objectPath, variant: 'original' } as const };
  }

  return { ...fixture, ...client.device, connection: client.connection, receiveAttachment };
}
