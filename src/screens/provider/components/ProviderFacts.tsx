import type { ProviderListing } from '@domain/directory';
import { computeDistanceKm, formatDistance } from '@domain/geo';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RADII } from '@/constants/layout';
import { useLanguage } from '@/i18n/useLanguage';
import { useSession } from '@/state/session/session.context';

export function ProviderFacts({ provider }: { provider: ProviderListing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const center = useValue(useSession().directory.getCenter);
  return (
    <>
      <View style={styles.statistics}>
        {center && (
          <Statistic
            value={formatDistance(computeDistanceKm(center, provider), language)}
            label={t('provider.fromYou')}
          />
        )}
        <Statistic
          value={t('directory.radius', { radiusKm: provider.radiusKm })}
          label={t('provider.serviceArea')}
        />
      </View>
      <AppText>{provider.description}</AppText>
      <View style={styles.facts}>
        <Fact
          icon="map-marker-outline"
          text={t('provider.basedIn', { area: provider.areaLabel })}
        />
        {provider.hours !== '' && <Fact icon="clock-outline" text={provider.hours} />}
      </View>
    </>
  );
}

function Statistic({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible style={styles.statistic}>
      <AppText weight="semibold">{value}</AppText>
      <AppText variant="caption" color="foregroundMuted" isCentered>
        {label}
      </AppText>
    </View>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={20} color="foregroundMuted" />
      <AppText variant="secondary" color="foregroundMuted" style={styles.factText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  statistics: {
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.card,
    flexDirection: 'row',
    padding: 10,
  },
  statistic: { alignItems: 'center', flex: 1 },
  facts: { gap: 6 },
  fact: { flexDirection: 'row', gap: 8 },
  factText: { flex: 1 },
}));
