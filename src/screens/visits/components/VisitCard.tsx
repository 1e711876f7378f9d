import type { Visit } from '@domain/visit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useAttachmentWidth } from '@/screens/message-kinds/attachments/useAttachmentWidth';

import { useVisitFlows } from '../visit.flows';
import { VisitDetailRows } from './VisitDetailRows';
import { VisitStatusTag } from './VisitStatusTag';

/** The inside of the bubble that shows a visit's current state and the user's next step. */
export function VisitCard({ visit, footer }: { visit: Visit; footer: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const width = useAttachmentWidth();
  const { allowedActions, reviewButton, confirmAction } = useVisitFlows(visit);
  const needsReply = allowedActions.includes('confirm');
  return (
    <View style={styles.card(width)}>
      <View style={styles.header}>
        <AppText weight="semibold">
          {t(visit.status === 'rescheduled' ? 'visits.newTimeTitle' : 'visits.cardTitle')}
        </AppText>
        <VisitStatusTag visit={visit} />
      </View>
      <VisitDetailRows visit={visit} />
      {needsReply && (
        <Button
          label={t('visits.confirm')}
          isBusy={confirmAction.isRunning}
          onPress={confirmAction.run}
          style={styles.button}
        />
      )}
      {reviewButton && !reviewButton.isRated && (
        <Button
          icon="star-outline"
          label={reviewButton.label}
          onPress={reviewButton.onPress}
          style={styles.button}
        />
      )}
      <Button
        label={t(needsReply ? 'visits.otherReplies' : 'visits.viewDetails')}
        variant="text"
        onPress={() => router.navigate(`/visits/${visit.id}`)}
        style={[styles.button, styles.detailsButton]}
      />
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (width: number) => ({ gap: 8, padding: 14, paddingBottom: 9, width }),
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    justifyContent: 'space-between',
  },
  button: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
  detailsButton: { backgroundColor: theme.colors.background },
  footer: { alignItems: 'flex-end', marginTop: -2 },
}));
