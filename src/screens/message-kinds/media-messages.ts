import type { AttachmentContent } from '@domain/attachment';
import { collapseWhitespace } from '@domain/text';

import { MediaBody } from './attachments/MediaBody';
import type { MessageKind } from './message-kind';

export const imageMessageKind: MessageKind<AttachmentContent> = {
  Body: MediaBody,
  summarizeContent: ({ body }, { t }) => ({
    icon: 'image-outline',
    text: collapseWhitespace(body) || t('media.photo'),
  }),
};

export const videoMessageKind: MessageKind<AttachmentContent> = {
  Body: MediaBody,
  summarizeContent: ({ body }, { t }) => ({
    icon: 'video-outline',
    text: collapseWhitespace(body) || t('attachments.video'),
  }),
};
