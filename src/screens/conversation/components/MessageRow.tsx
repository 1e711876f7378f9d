import { toDate } from '@domain/time';
import { useValue } from '@legendapp/state/react';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getMessagePosition } from '../message-position';
import { useThread } from '../thread.context';
import { DaySeparator } from './DaySeparator';
import { InteractiveBubble } from './InteractiveBubble';
import { RejectedChangeNotice } from './RejectedChangeNotice';
import { RetryControl } from './RetryControl';
import { UnreadDividerRow } from './UnreadDividerRow';

const ROW_PADDING = 14;

/** Each selector returns a primitive or the row's own record, so other messages cause no render. */
export const MessageRow = memo(function MessageRow({
  messageId,
}: {
  messageId: string;
}): ReactNode {
  const { state$, getMessage, getPreviousMessage } = useThread();
  const message = useValue(() => getMessage(messageId));
  const position = useValue(
    () => message && getMessagePosition(message, getPreviousMessage(messageId)),
  );
  const unreadCount = useValue(() => {
    const divider = state$.unreadDivider.get();
    return divider?.messageId === messageId ? divider.unreadCount : 0;
  });
  const isHighlighted = useValue(() => state$.highlightedMessageId.get() === messageId);

  if (message === undefined) return null;
  const { sendState, localChange } = message;
  return (
    <View style={position === 'continues-group' ? styles.groupedRow : styles.row}>
      {position === 'starts-day' && <DaySeparator date={toDate(message.displayedAt)} />}
      {unreadCount > 0 && <UnreadDividerRow unreadCount={unreadCount} />}
      <View>
        {isHighlighted && <View style={styles.highlight} />}
        <InteractiveBubble
          message={message}
          isGrouped={position === 'continues-group' && unreadCount === 0}
        />
      </View>
      {sendState === 'failed' && <RetryControl message={message} />}
      {localChange?.status === 'rejected' && (
        <RejectedChangeNotice message={message} rejectedContent={localChange.content} />
      )}
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: ROW_PADDING, paddingTop: 8 },
  groupedRow: { paddingHorizontal: ROW_PADDING, paddingTop: 2 },
  highlight: {
    backgroundColor: theme.colors.brand,
    bottom: -2,
    left: -ROW_PADDING,
    opacity: 0.35,
    position: 'absolute',
    right: -ROW_PADDING,
    top: -2,
  },
}));
