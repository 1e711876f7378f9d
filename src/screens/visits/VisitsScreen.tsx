import { isUpcoming } from '@domain/visit-state';
import { useValue } from '@legendapp/state/react';
import { partition } from 'es-toolkit/array';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { AppList } from '@/components/ui/AppList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useNowMs } from '@/hooks/useNowMs';
import { useSession } from '@/state/session/session.context';

import { VisitRow, type VisitRowProps } from './components/VisitRow';
import { VisitsOfflineBanner } from './components/VisitsOfflineBanner';
import { VisitSyncFallback } from './components/VisitSyncFallback';

const PERIODS = ['upcoming', 'past'] as const;
type Period = (typeof PERIODS)[number];

export function VisitsScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('upcoming');
  return (
    <Screen hasEdgeToEdgeList>
      <StackHeader title={t('visits.title')} />
      <VisitsOfflineBanner />
      <View style={styles.periods}>
        <SegmentedControl
          label={t('visits.title')}
          options={PERIODS.map((value) => ({ value, label: t(`visits.${value}`) }))}
          selectedValue={period}
          onSelect={setPeriod}
        />
      </View>
      <VisitList key={period} period={period} />
    </Screen>
  );
}

/** Lists the visits of `period`, nearest to the present first. */
function useVisitRows(period: Period): VisitRowProps[] {
  const { visits } = useSession();
  const nowMs = useNowMs();
  const rows = useValue(() =>
    visits.listVisits().flatMap((visit) => {
      const membership = visits.getMembership(visit.conversationId);
      return membership ? { visit, membership } : [];
    }),
  );
  const [upcomingRows, pastRows] = partition(rows, ({ visit }) => isUpcoming(visit, nowMs));
  return period === 'upcoming' ? upcomingRows : pastRows.reverse();
}

function VisitList({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const hasSynced = useValue(useSession().visits.hasSynced);
  const rows = useVisitRows(period);

  if (rows.length > 0) {
    return (
      <AppList
        data={rows}
        keyExtractor={({ visit }) => visit.id}
        renderItem={({ item }) => <VisitRow {...item} />}
        estimatedItemSize={116}
        recycleItems
      />
    );
  }
  if (!hasSynced) return <VisitSyncFallback />;
  return (
    <EmptyView
      icon={period === 'upcoming' ? 'calendar-clock-outline' : 'history'}
      title={t(`visits.${period}EmptyTitle`)}
      message={t('visits.emptyMessage')}
      primaryAction={{
        label: t('visits.findProvider'),
        onPress: () => router.dismissTo('/directory'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
