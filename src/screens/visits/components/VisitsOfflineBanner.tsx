import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { OfflineBanner } from '@/screens/shared/OfflineBanner';

export function VisitsOfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <OfflineBanner message={t('visits.offline')} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: 6 } });
