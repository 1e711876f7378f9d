import type { Membership } from '@domain/conversation';
import type { Visit } from '@domain/visit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { SCREEN_MARGIN } from '@/constants/layout';
import { ConversationAvatar } from '@/screens/shared/ConversationAvatar';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';

import { useTimeWindowText } from '../useTimeWindowText';
import { VisitStatusTag } from './VisitStatusTag';

export const VISIT_AVATAR_SIZE = 52;

export interface VisitRowProps {
  visit: Visit;
  membership: Membership;
}

export function VisitRow({ visit, membership }: VisitRowProps): ReactNode {
  const { t } = useTranslation();
  const title = useConversationTitle(membership);
  const timeWindowText = useTimeWindowText(visit.timeWindow);
  return (
    <Touchable onPress={() => router.navigate(`/visits/${visit.id}`)} style={styles.row}>
      <ConversationAvatar membership={membership} size={VISIT_AVATAR_SIZE} />
      <View style={styles.details}>
        <AppText weight="semibold">{timeWindowText}</AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="secondary" color="foregroundMuted" numberOfLines={1}>
          {visit.job}
        </AppText>
        <View style={styles.tags}>
          <VisitStatusTag visit={visit} />
          {membership.userId === visit.providerId && <Tag label={t('visits.customer')} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  details: { flex: 1, gap: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 4 },
});
