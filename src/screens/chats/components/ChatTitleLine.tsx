import { isReceivedEnquiry, type Membership } from '@domain/conversation';
import { splitByMatches } from '@domain/message-search';
import { type EpochMicros, toDate } from '@domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { HighlightedText } from '@/components/chat/HighlightedText';
import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';
import { useDateFormatter } from '@/screens/shared/useDateFormatter';

interface ChatTitleLineProps {
  membership: Membership;
  displayedAt: EpochMicros | undefined;
  hasUnread?: boolean;
  /** The folded words to highlight in the title. */
  searchTerms?: string[];
}

/** The first line of a row in the Chats list or in its search results. */
export function ChatTitleLine({
  membership,
  displayedAt,
  hasUnread = false,
  searchTerms,
}: ChatTitleLineProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeTime } = useDateFormatter();
  const title = useConversationTitle(membership);
  const segments = searchTerms
    ? splitByMatches(title, searchTerms)
    : [{ text: title, isMatch: false }];
  return (
    <View style={styles.line}>
      <View style={styles.identity}>
        <HighlightedText
          segments={segments}
          weight="semibold"
          numberOfLines={1}
          style={styles.title}
        />
        {isReceivedEnquiry(membership) && <Tag label={t('chat.enquiry')} />}
      </View>
      {displayedAt !== undefined && (
        <AppText
          variant="caption"
          weight={hasUnread ? 'semibold' : 'regular'}
          color={hasUnread ? 'accent' : 'foregroundMuted'}
          maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        >
          {formatRelativeTime(toDate(displayedAt))}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline', flexDirection: 'row', gap: 8 },
  // The tag moves below a title that it would otherwise truncate.
  identity: {
    alignItems: 'center',
    columnGap: 8,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 2,
  },
  title: { maxWidth: '100%' },
});
