import type { TextContent } from '@domain/message-content';
import { collapseWhitespace } from '@domain/text';
import type { ReactNode } from 'react';

import { LinkedText } from '@/components/chat/LinkedText';
import { TextWithFooter } from '@/components/chat/TextWithFooter';

import type { MessageBodyProps, MessageKind } from './message-kind';

function TextBody({ content, footer }: MessageBodyProps<TextContent>): ReactNode {
  return (
    <TextWithFooter footer={footer}>
      <LinkedText text={content.body} />
    </TextWithFooter>
  );
}

export const textMessageKind: MessageKind<TextContent> = {
  Body: TextBody,
  summarizeContent: ({ body }) => ({ text: collapseWhitespace(body) }),
};
