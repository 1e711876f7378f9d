import { type MessageContent, parseMessageContent, type RawContent } from '@domain/message-content';

import { callMessageKind } from './CallMessage';
import { deletedMessageKind } from './DeletedMessage';
import { documentMessageKind } from './DocumentMessage';
import { locationMessageKind } from './LocationMessage';
import { imageMessageKind, videoMessageKind } from './media-messages';
import type { MessageKind } from './message-kind';
import { textMessageKind } from './TextMessage';
import { unsupportedMessageKind } from './UnsupportedMessage';
import { visitMessageKind } from './VisitMessage';
import { voiceMessageKind } from './VoiceMessage';

const MESSAGE_KINDS: { [Content in MessageContent as Content['kind']]: MessageKind<Content> } = {
  call: callMessageKind,
  deleted: deletedMessageKind,
  document: documentMessageKind,
  image: imageMessageKind,
  location: locationMessageKind,
  text: textMessageKind,
  video: videoMessageKind,
  voice: voiceMessageKind,
  visit: visitMessageKind,
};

/** Parses `rawContent`, and returns it with the definition that can display it. */
export function resolveMessageKind(
  rawContent: RawContent,
): MessageKind<unknown> & { content: unknown } {
  const content = parseMessageContent(rawContent);
  const kind = content
    ? (MESSAGE_KINDS[content.kind] as MessageKind<unknown>)
    : unsupportedMessageKind;
  return { ...kind, content };
}
