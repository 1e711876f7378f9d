import type { VisitContent, VisitStatus } from '@domain/visit-content';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { VisitCard } from '@/screens/visits/components/VisitCard';
import { useSession } from '@/state/session/session.context';

import type { MessageBodyProps, MessageKind } from './message-kind';

const ICON_BY_STATUS: Record<VisitStatus, IconName> = {
  requested: 'calendar-clock-outline',
  rescheduled: 'calendar-refresh-outline',
  confirmed: 'calendar-check-outline',
  declined: 'calendar-remove-outline',
  cancelled: 'calendar-remove-outline',
};

/** The entry of a visit's current version is its card. Each earlier entry is one line. */
function VisitBody({ content, footer }: MessageBodyProps<VisitContent>): ReactNode {
  const { t } = useTranslation();
  const { visits } = useSession();
  const visit = useValue(() => visits.getVisit(content.visitId));

  if (visit?.version === content.version) return <VisitCard visit={visit} footer={footer} />;
  return (
    <Touchable
      accessibilityHint={t('visits.viewDetails')}
      onPress={() => router.navigate(`/visits/${content.visitId}`)}
      style={styles.entry}
    >
      <Icon name={ICON_BY_STATUS[content.status]} size={18} color="foregroundMuted" />
      <AppText variant="secondary" color="foregroundMuted" style={styles.label}>
        {t(`visits.${content.status}Entry`)}
      </AppText>
      {footer}
    </Touchable>
  );
}

export const visitMessageKind: MessageKind<VisitContent> = {
  Body: VisitBody,
  summarizeContent: ({ status, body }, { t }) => ({
    icon: ICON_BY_STATUS[status],
    text: `${t(`visits.${status}Entry`)} · ${body}`,
  }),
  isStatusHidden: true,
};

const styles = StyleSheet.create({
  entry: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
