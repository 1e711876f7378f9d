import type { Message } from '@domain/message';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { createCorners, RADII } from '@/constants/layout';
import { resolveMessageKind } from '@/screens/message-kinds/resolve-message-kind';
import { useSession } from '@/state/session/session.context';

import { BubbleFooter } from './BubbleFooter';
import { BubbleQuote } from './BubbleQuote';

const SENDER_SIDE_RADIUS = 6;

interface BubbleProps {
  message: Message;
  /** True if the bubble joins the one above it. */
  isGrouped: boolean;
}

export function Bubble({ message, isGrouped }: BubbleProps): ReactNode {
  const isOwn = message.senderId === useSession().userId;
  const { Body, content } = resolveMessageKind(message.content);
  const { replyToId } = message.content;
  const topRadius = isGrouped ? SENDER_SIDE_RADIUS : RADII.card;
  return (
    <View
      role="article"
      style={[styles.bubble, isOwn ? styles.own(topRadius) : styles.peer(topRadius)]}
    >
      {replyToId !== undefined && <BubbleQuote messageId={replyToId} />}
      <Body
        message={message}
        content={content}
        isOwn={isOwn}
        footer={<BubbleFooter message={message} isOwn={isOwn} />}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: { maxWidth: '82%' },
  own: (topRadius: number) => ({
    ...createCorners(RADII.card, topRadius, SENDER_SIDE_RADIUS, RADII.card),
    alignSelf: 'flex-end',
    backgroundColor: theme.colors.accentContainer,
  }),
  peer: (topRadius: number) => ({
    ...createCorners(topRadius, RADII.card, RADII.card, SENDER_SIDE_RADIUS),
    alignSelf: 'flex-start',
    backgroundColor: theme.colors.surface,
  }),
}));
