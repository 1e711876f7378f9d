import type { LegendListRef } from '@legendapp/list/react-native';
import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { AppList } from '@/components/ui/AppList';
import { IconButton } from '@/components/ui/IconButton';

import { useThread } from '../thread.context';
import { MessageRow } from './MessageRow';
import { OlderPageIndicator } from './OlderPageIndicator';

/** The distance from the end, in points, beyond which the jump button appears. */
const JUMP_BUTTON_THRESHOLD = 240;
const LIST_CONTENT_STYLE = { paddingBottom: 8 };

export function MessageList(): ReactNode {
  const { t } = useTranslation();
  const { state$, loadOlderPage } = useThread();
  const messageIds = useValue(state$.messageIds);
  const hasOlderMessages = useValue(state$.hasOlderMessages);
  const lastSentMessageId = useValue(state$.lastSentMessageId);
  const listRef = useRef<LegendListRef>(null);
  const [isJumpButtonVisible, setIsJumpButtonVisible] = useState(false);
  const [firstUnreadIndex] = useState(() =>
    messageIds.findIndex((id) => id === state$.unreadDivider.peek()?.messageId),
  );

  const isSentMessageListed = lastSentMessageId !== null && messageIds.includes(lastSentMessageId);
  useEffect(() => {
    if (isSentMessageListed) void listRef.current?.scrollToEnd({ animated: true });
  }, [isSentMessageListed, lastSentMessageId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsJumpButtonVisible(distanceFromEnd > JUMP_BUTTON_THRESHOLD);
  }

  if (messageIds.length === 0 && !hasOlderMessages) {
    return (
      <EmptyView
        icon="hand-wave-outline"
        title={t('chat.emptyThreadTitle')}
        message={t('chat.emptyThreadMessage')}
      />
    );
  }
  return (
    <View role="log" aria-label={t('chat.messages')} style={styles.container}>
      <AppList
        ref={listRef}
        data={messageIds}
        keyExtractor={(messageId) => messageId}
        renderItem={({ item }) => <MessageRow messageId={item} />}
        ListHeaderComponent={OlderPageIndicator}
        estimatedItemSize={52}
        recycleItems={false}
        alignItemsAtEnd
        initialScrollAtEnd={firstUnreadIndex === -1}
        initialScrollIndex={firstUnreadIndex === -1 ? undefined : firstUnreadIndex}
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onScroll={handleScroll}
        onStartReached={() => void loadOlderPage()}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      {isJumpButtonVisible && (
        <IconButton
          icon="chevron-double-down"
          label={t('chat.jumpToLatest')}
          variant="floating"
          onPress={() => void listRef.current?.scrollToEnd({ animated: true })}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  jumpButton: { bottom: 8, position: 'absolute', right: 12 },
});
