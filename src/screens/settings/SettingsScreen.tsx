import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { SCREEN_MARGIN } from '@/constants/layout';
import { AccountActions } from '@/screens/shared/AccountActions';
import { MyBusinessCard } from '@/screens/shared/MyBusinessCard';

import { PreferenceRows } from './components/PreferenceRows';
import { ProfileSummary } from './components/ProfileSummary';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.settingsTab')} />
      <ScrollView contentContainerStyle={styles.content}>
        <ProfileSummary />
        <MyBusinessCard />
        <PreferenceRows />
        <AccountActions />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingBottom: SCREEN_MARGIN, paddingHorizontal: SCREEN_MARGIN },
});
