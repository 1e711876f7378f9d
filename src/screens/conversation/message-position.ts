import type { Message } from '@domain/message';
import { MINUTE_MS, toDate } from '@domain/time';
import { isSameDay } from 'date-fns/isSameDay';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export type MessagePosition = 'starts-day' | 'starts-group' | 'continues-group';

/** The position depends only on the previous message, so a new message changes no other row. */
export function getMessagePosition(
  message: Message,
  previous: Message | undefined,
): MessagePosition {
  if (previous === undefined) return 'starts-day';
  const date = toDate(message.displayedAt);
  const previousDate = toDate(previous.displayedAt);
  if (!isSameDay(date, previousDate)) return 'starts-day';

  const isRecent = date.getTime() - previousDate.getTime() <= MAX_GROUP_INTERVAL_MS;
  return isRecent && message.senderId === previous.senderId ? 'continues-group' : 'starts-group';
}
