import { toDate } from '@domain/time';
import { useValue } from '@legendapp/state/react';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getMessagePosition } from '../message-position';
import { useThread } from '../thread.context';
import { Bubble } from './Bubble';
import { DaySeparator } from './DaySeparator';
import { UnreadSeparator } from './UnreadSeparator';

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

  if (message === undefined) return null;
  return (
    <View style={position === 'continues-group' ? styles.groupedRow : styles.row}>
      {position === 'starts-day' && <DaySeparator date={toDate(message.displayedAt)} />}
      {unreadCount > 0 && <UnreadSeparator unreadCount={unreadCount} />}
      <Bubble message={message} isGrouped={position === 'continues-group' && unreadCount === 0} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingTop: 8 },
  groupedRow: { paddingHorizontal: 14, paddingTop: 2 },
});
