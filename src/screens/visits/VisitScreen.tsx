import { isReceivedEnquiry, type Membership } from '@domain/conversation';
import type { Visit } from '@domain/visit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ActionBar } from '@/components/layout/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { FILL_STYLE, SCREEN_MARGIN } from '@/constants/layout';
import { ConversationAvatar } from '@/screens/shared/ConversationAvatar';
import { MapPreview } from '@/screens/shared/MapPreview';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';
import { useDirectionsAction } from '@/screens/shared/useDirectionsAction';

import { VisitLayout } from './components/VisitLayout';
import { VisitStatusTag } from './components/VisitStatusTag';
import { VisitSummary } from './components/VisitSummary';
import { useVisitFlows } from './visit.flows';

export function VisitScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <VisitLayout
      title={t('visits.detailsTitle')}
      renderContent={(visit, membership) => <VisitDetails visit={visit} membership={membership} />}
    />
  );
}

function VisitDetails({ visit, membership }: { visit: Visit; membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const title = useConversationTitle(membership);
  const directionsAction = useDirectionsAction(visit.point ?? visit.address ?? '');
  const { allowedActions, reviewButton, confirmAction, endVisit, isEnding, openReschedule } =
    useVisitFlows(visit);
  const terminalAction = (['decline', 'cancel'] as const).find((action) =>
    allowedActions.includes(action),
  );

  function openChat(): void {
    router.navigate(`/conversation/${visit.conversationId}`, { dangerouslySingular: true });
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.peer}>
          <ConversationAvatar membership={membership} size={60} />
          <View style={styles.peerText}>
            <AppText variant="heading">{title}</AppText>
            <VisitStatusTag visit={visit} />
          </View>
        </View>
        <VisitSummary visit={visit} />
        <View style={styles.chips}>
          <Chip icon="message-text-outline" label={t('provider.chat')} onPress={openChat} />
          {visit.address !== null && isReceivedEnquiry(membership) && (
            <Chip
              icon="directions"
              label={t('provider.directions')}
              onPress={directionsAction.run}
            />
          )}
        </View>
        {allowedActions.length > 0 && (
          <ListGroup>
            {allowedActions.includes('reschedule') && (
              <ListRow
                icon="calendar-refresh-outline"
                label={t('visits.reschedule')}
                hasChevron
                onPress={openReschedule}
              />
            )}
            {terminalAction && (
              <ListRow
                icon="calendar-remove-outline"
                label={t(`visits.${terminalAction}`)}
                isDestructive
                trailing={isEnding && <Spinner color="error" />}
                onPress={() => endVisit(terminalAction)}
              />
            )}
          </ListGroup>
        )}
        {visit.point && <MapPreview point={visit.point} />}
      </ScrollView>
      {allowedActions.includes('confirm') && (
        <ActionBar>
          {/* The key cancels a press that started on an earlier version. */}
          <Button
            key={visit.version}
            icon="check"
            label={t('visits.confirm')}
            isBusy={confirmAction.isRunning}
            onPress={confirmAction.run}
            style={FILL_STYLE}
          />
        </ActionBar>
      )}
      {reviewButton && (
        <ActionBar>
          <Button
            icon="star-outline"
            label={reviewButton.label}
            variant={reviewButton.isRated ? 'secondary' : 'primary'}
            onPress={reviewButton.onPress}
            style={FILL_STYLE}
          />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: SCREEN_MARGIN, paddingTop: 8 },
  peer: { alignItems: 'center', flexDirection: 'row', gap: 14, paddingBottom: 4 },
  peerText: { alignItems: 'flex-start', flex: 1, gap: 4 },
  chips: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
});
