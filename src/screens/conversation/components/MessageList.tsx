import type { LegendListRef } from '@legendapp/list/react-native';
import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { AppList } from '@/components/ui/AppList';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/screens/shared/useAction';

import { useThread } from '../thread.context';
import { MessageRow } from './MessageRow';
import { NewerPageIndicator, OlderPageIndicator } from './PageIndicators';

const LIST_CONTENT_STYLE = { paddingBottom: 8 };

/** A new anchor comes with different rows, so it mounts a new list. */
export function MessageList(): ReactNode {
  const anchorVersion = useValue(useThread().state$.anchorVersion);
  return <AnchoredList key={anchorVersion} />;
}

function AnchoredList(): ReactNode {
  const { t } = useTranslation();
  const { state$, composer$, loadOlderPage, loadNewerPage, showLatest } = useThread();
  const messageIds = useValue(state$.messageIds);
  const hasOlderMessages = useValue(state$.hasOlderMessages);
  const hasNewerMessages = useValue(state$.hasNewerMessages);
  const lastSentMessageId = useValue(composer$.lastSentMessageId);
  const listRef = useRef<LegendListRef>(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [initialPosition] = useState(() => {
    const { anchorMessageId, unreadDivider } = state$.peek();
    const index = messageIds.findIndex((id) => id === anchorMessageId);
    const viewPosition = anchorMessageId === unreadDivider?.messageId ? 0 : 0.5;
    return index === -1 ? undefined : { index, viewPosition };
  });
  // A list that mounts after a send is already at its end. The thread store causes such a mount
  // when the window does not include the newest messages.
  const [initialSentMessageId] = useState(lastSentMessageId);

  // A scroll over rows that the list has not measured can stop short, so a jump sets a new anchor.
  const jumpAction = useAction(showLatest);
  const showSentMessage = useEffectEvent((list: LegendListRef) => {
    const { end: lastVisibleIndex, sizes } = list.getState();
    const areRowsMeasured = messageIds.slice(lastVisibleIndex, -1).every((id) => sizes.has(id));
    if (isNearEnd || areRowsMeasured) void list.scrollToEnd({ animated: true });
    else jumpAction.run();
  });

  const isSentMessageListed =
    lastSentMessageId !== initialSentMessageId && messageIds.some((id) => id === lastSentMessageId);
  useEffect(() => {
    if (isSentMessageListed && listRef.current) showSentMessage(listRef.current);
  }, [isSentMessageListed, lastSentMessageId]);

  // A scroll event can report a content size from before the list has measured a new page.
  function handleLoad(): void {
    const listState = listRef.current?.getState();
    setIsNearEnd(listState?.isNearEnd ?? true);
    listState?.listen('isNearEnd', setIsNearEnd);
  }

  if (messageIds.length === 0 && !hasOlderMessages && !hasNewerMessages) {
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
        ListFooterComponent={NewerPageIndicator}
        estimatedItemSize={52}
        recycleItems={false}
        alignItemsAtEnd
        initialScrollAtEnd={initialPosition === undefined}
        initialScrollIndex={initialPosition}
        maintainScrollAtEnd={!hasNewerMessages}
        maintainVisibleContentPosition
        onLoad={handleLoad}
        onStartReached={() => void loadOlderPage()}
        onEndReached={() => void loadNewerPage()}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      {(!isNearEnd || hasNewerMessages) && (
        <IconButton
          icon="chevron-double-down"
          label={t('chat.jumpToLatest')}
          variant="floating"
          onPress={jumpAction.run}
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
