import type { Message } from '@domain/message';
import { canReplyTo } from '@domain/message-change';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SwipeToReply } from '@/components/chat/SwipeToReply';
import { playHaptic } from '@/components/ui/haptics';
import { LongPressContext } from '@/components/ui/long-press.context';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { useCanWriteMessages } from '../message-menu.flows';
import { useThread } from '../thread.context';
import { Bubble } from './Bubble';
import { MessageMenu } from './MessageMenu';

interface InteractiveBubbleProps {
  message: Message;
  isGrouped: boolean;
}

/** A bubble with its long-press menu and its swipe to reply. */
export function InteractiveBubble({ message, isGrouped }: InteractiveBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { startReply } = useThread();
  const canWrite = useCanWriteMessages();
  const anchorRef = useRef<View>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const bubble = <Bubble message={message} isGrouped={isGrouped} />;

  function openMenu(): void {
    playHaptic('impact');
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  function replyToMessage(): void {
    playHaptic('selection');
    startReply(message.id);
  }

  return (
    <>
      <SwipeToReply isEnabled={canWrite && canReplyTo(message)} onReply={replyToMessage}>
        <View ref={anchorRef} collapsable={false} style={isMenuOpen && styles.hidden}>
          {/* An accessible container would hide the links and buttons in it from VoiceOver. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => Keyboard.dismiss()}
            onLongPress={openMenu}
          >
            <LongPressContext value={openMenu}>{bubble}</LongPressContext>
          </Pressable>
          <Touchable
            aria-label={t('messageActions.options')}
            onPress={openMenu}
            onAccessibilityTap={openMenu}
            style={styles.screenReaderButton}
          />
        </View>
      </SwipeToReply>
      {isMenuOpen && (
        <MessageMenu
          message={message}
          anchorRef={anchorRef}
          bubble={bubble}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  screenReaderButton: {
    height: MIN_TOUCH_SIZE,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    width: MIN_TOUCH_SIZE,
  },
});
