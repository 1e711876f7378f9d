import type { Message } from '@domain/message';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/colors';

export interface MessageBodyProps<Content> {
  message: Message;
  content: Content;
  isOwn: boolean;
  /** The time and the status. Each kind decides where they go. */
  footer: ReactNode;
}

/** The one-line form of a message, for the Chats list. */
export interface MessageSummary {
  text: string;
  icon?: IconName;
  iconColor?: ColorName;
}

/** All that the app needs to display one kind of message. */
export interface MessageKind<Content> {
  /** True for an entry that the server writes, for which a delivery status has no meaning. */
  isStatusHidden?: boolean;
  /** The inside of the bubble, including its padding. */
  Body: (props: MessageBodyProps<Content>) => ReactNode;
  summarizeContent: (content: Content, context: { t: TFunction; isOwn: boolean }) => MessageSummary;
}
