import type { ProviderListing } from '@domain/directory';
import { computeDistanceKm, formatDistance } from '@domain/geo';
import { formatAverageStars } from '@domain/review';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { useLanguage } from '@/i18n/useLanguage';
import { useSession } from '@/state/session/session.context';

export function ProviderFacts({ provider }: { provider: ProviderListing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { userId, directory } = useSession();
  const center = useValue(directory.getCenter);
  const chosenPlace = useValue(directory.filters$.place);
  const place = chosenPlace && (chosenPlace.label ?? t('provider.chosenPoint'));
  const distanceKm = center && provider.id !== userId ? computeDistanceKm(center, provider) : null;
  const locationKey = provider.isLocationApproximate ? 'provider.basedAround' : 'provider.basedIn';

  return (
    <>
      <View style={styles.statistics}>
        {distanceKm !== null && (
          <Statistic
            value={formatDistance(distanceKm, language)}
            label={place ? t('provider.fromPlace', { place }) : t('provider.fromYou')}
          />
        )}
        <RatingStatistic provider={provider} />
        <Statistic
          value={t('directory.radius', { radiusKm: provider.radiusKm })}
          label={t('provider.serviceArea')}
        />
      </View>
      <AppText selectable>{provider.description}</AppText>
      <View style={styles.facts}>
        {distanceKm !== null && (
          <CoverageFact isServed={distanceKm <= provider.radiusKm} place={place} />
        )}
        <Fact icon="map-marker-outline" text={t(locationKey, { area: provider.areaLabel })} />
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

function RatingStatistic({ provider: { id, rating } }: { provider: ProviderListing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const count = rating.reviewCount;
  if (count === 0) return <Statistic value={t('reviews.new')} label={t('reviews.none')} />;

  const average = formatAverageStars(rating, language);
  return (
    <Touchable
      aria-label={t('reviews.ratingLabel', { average, count })}
      hitSlop={8}
      onPress={() => router.navigate(`/reviews/${id}`)}
      style={styles.statistic}
    >
      <View style={styles.average}>
        <Icon name="star" size={18} color="star" />
        <AppText weight="semibold">{average}</AppText>
      </View>
      <AppText variant="caption" color="foregroundMuted" isCentered>
        {t('reviews.count', { count })}
      </AppText>
    </Touchable>
  );
}

/** `place` is null when the search center is the user's own position. */
function CoverageFact({ isServed, place }: { isServed: boolean; place: string | null }): ReactNode {
  const { t } = useTranslation();
  const coverage = isServed ? 'serves' : 'doesNotServe';
  return (
    <Fact
      icon={isServed ? 'check-circle-outline' : 'map-marker-off-outline'}
      highlightColor={isServed ? 'accent' : 'warning'}
      text={place ? t(`provider.${coverage}Place`, { place }) : t(`provider.${coverage}You`)}
    />
  );
}

interface FactProps {
  icon: IconName;
  text: string;
  highlightColor?: 'accent' | 'warning';
}

function Fact({ icon, text, highlightColor }: FactProps): ReactNode {
  const color = highlightColor ?? 'foregroundMuted';
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={20} color={color} />
      <AppText
        variant="secondary"
        weight={highlightColor ? 'semibold' : 'regular'}
        color={color}
        style={styles.factText}
      >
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
  average: { alignItems: 'center', flexDirection: 'row', gap: 3 },
  facts: { gap: 6 },
  fact: { flexDirection: 'row', gap: 8 },
  factText: { flex: 1 },
}));
