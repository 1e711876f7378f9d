import type { ProviderListing } from '@domain/directory';
import { computeDistanceKm, formatDistanceLabel } from '@domain/geo';
import { formatAverageStars } from '@domain/review';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/layout';
import { useLanguage } from '@/i18n/useLanguage';
import { useSession } from '@/state/session/session.context';

/** The largest text scale at which the labels of adjacent columns stay apart. */
const MAX_STATISTIC_LABEL_SCALE = 1.6;

export function ProviderDetails({ provider }: { provider: ProviderListing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { userId, directory } = useSession();
  const center = useValue(directory.getCenter);
  const chosenPlace = useValue(directory.filters$.place);
  const placeName = chosenPlace && (chosenPlace.label ?? t('provider.chosenPoint'));
  const distanceKm = center && provider.id !== userId ? computeDistanceKm(center, provider) : null;
  const locationKey = provider.isLocationApproximate ? 'provider.basedAround' : 'provider.basedIn';

  return (
    <>
      <View style={styles.statistics}>
        {distanceKm !== null && (
          <Statistic
            value={formatDistanceLabel(distanceKm, language)}
            label={
              placeName ? t('provider.fromPlace', { place: placeName }) : t('provider.fromYou')
            }
          />
        )}
        <RatingStatistic provider={provider} />
        <Statistic
          value={t('directory.radius', { radiusKm: provider.radiusKm })}
          label={t('provider.serviceArea')}
        />
      </View>
      <AppText selectable>{provider.description}</AppText>
      <View style={styles.details}>
        {distanceKm !== null && (
          <CoverageRow isServed={distanceKm <= provider.radiusKm} placeName={placeName} />
        )}
        <InfoRow
          icon="map-marker-outline"
          variant="secondary"
          color="foregroundMuted"
          text={t(locationKey, { area: provider.areaLabel })}
        />
        {provider.hours !== '' && (
          <InfoRow
            icon="clock-outline"
            variant="secondary"
            color="foregroundMuted"
            text={provider.hours}
          />
        )}
      </View>
    </>
  );
}

function StatisticLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant="caption"
      color="foregroundMuted"
      isCentered
      numberOfLines={3}
      maxFontSizeMultiplier={MAX_STATISTIC_LABEL_SCALE}
    >
      {text}
    </AppText>
  );
}

function Statistic({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible style={styles.statistic}>
      <AppText weight="semibold" isCentered>
        {value}
      </AppText>
      <StatisticLabel text={label} />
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
      onPress={() => router.navigate(`/reviews/${id}`)}
      style={styles.statistic}
    >
      <View style={styles.average}>
        <Icon name="star" size={18} color="star" />
        <AppText weight="semibold">{average}</AppText>
      </View>
      <StatisticLabel text={t('reviews.count', { count })} />
    </Touchable>
  );
}

interface CoverageRowProps {
  isServed: boolean;
  /** Null when the search center is the user's own position. */
  placeName: string | null;
}

function CoverageRow({ isServed, placeName }: CoverageRowProps): ReactNode {
  const { t } = useTranslation();
  const coverage = isServed ? 'serves' : 'doesNotServe';
  const color = isServed ? 'accent' : 'warning';
  return (
    <InfoRow
      icon={isServed ? 'check-circle-outline' : 'map-marker-off-outline'}
      iconColor={color}
      variant="secondary"
      weight="semibold"
      color={color}
      text={
        placeName
          ? t(`provider.${coverage}Place`, { place: placeName })
          : t(`provider.${coverage}You`)
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  statistics: {
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.card,
    flexDirection: 'row',
    gap: 4,
    padding: 8,
  },
  statistic: { alignItems: 'center', flex: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: 3 },
  average: { alignItems: 'center', flexDirection: 'row', gap: 3 },
  details: { gap: 6 },
}));
