import { computeDistanceKm, type Coordinates, formatDistanceLabel } from '@domain/geo';
import type { Place } from '@domain/place';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, type Tone, TONES } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/layout';
import { useLanguage } from '@/i18n/useLanguage';

import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { TextLink } from '../ui/TextLink';

export const PLACE_ICON_SIZE = 40;

export function PlaceIcon({ name, tone = 'neutral' }: { name: IconName; tone?: Tone }): ReactNode {
  const { content, container } = TONES[tone];
  return (
    <View style={styles.icon(container)}>
      <Icon name={name} size={22} color={content} />
    </View>
  );
}

interface PlaceListProps {
  title: string;
  icon: IconName;
  places: Place[];
  /** The point from which distances are measured. */
  origin: Coordinates | null;
  onSelect: (place: Place) => void;
  onClear?: () => void;
}

/** A titled section of places. It renders nothing if there are none. */
export function PlaceList({
  title,
  icon,
  places,
  origin,
  onSelect,
  onClear,
}: PlaceListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  function describePlace(place: Place): string {
    const countText = t('places.providerCount', { count: place.providerCount });
    if (origin === null) return countText;
    return `${formatDistanceLabel(computeDistanceKm(origin, place), language)} · ${countText}`;
  }

  if (places.length === 0) return null;
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <SectionLabel role="heading">{title}</SectionLabel>
        {onClear && <TextLink label={t('common.clear')} variant="secondary" onPress={onClear} />}
      </View>
      {places.map((place) => (
        <ListRow
          key={place.id}
          leading={<PlaceIcon name={icon} />}
          label={place.label}
          description={describePlace(place)}
          onPress={() => onSelect(place)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { paddingHorizontal: 4 },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
  },
  icon: (container: ColorName) => ({
    alignItems: 'center',
    backgroundColor: theme.colors[container],
    borderRadius: RADII.pill,
    height: PLACE_ICON_SIZE,
    justifyContent: 'center',
    width: PLACE_ICON_SIZE,
  }),
}));
