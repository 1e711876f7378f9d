import { computeDistanceKm, type Coordinates } from '@domain/geo';
import { getPublicCoordinates } from '@domain/provider';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useRequest } from '@/screens/shared/useRequest';
import { useSession } from '@/state/session/session.context';

const MAX_SUGGESTION_DISTANCE_KM = 3;

interface AreaSuggestionsProps {
  point: Coordinates;
  selectedLabel: string;
  onSelect: (label: string) => void;
}

/** The area labels that other providers use near `point`. */
export function AreaSuggestions({
  point,
  selectedLabel,
  onSelect,
}: AreaSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { places } = useSession();
  // Moving the pin within one grid cell sends no new request.
  const { lat, lng } = getPublicCoordinates({ ...point, isLocationApproximate: true });
  const fetchNearbyPlaces = useCallback(
    () => places.searchPlaces('', { lat, lng }),
    [places, lat, lng],
  );
  const request = useRequest(fetchNearbyPlaces, `${lat},${lng}`);
  const suggestions = (request.status === 'ready' ? request.value : []).filter(
    (place) => computeDistanceKm(point, place) <= MAX_SUGGESTION_DISTANCE_KM,
  );

  if (suggestions.length === 0) return null;
  return (
    <View style={styles.row}>
      <ChipRow label={t('places.nearby')}>
        {suggestions.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            isSelected={label === selectedLabel}
            onPress={() => onSelect(label)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -SCREEN_MARGIN } });
