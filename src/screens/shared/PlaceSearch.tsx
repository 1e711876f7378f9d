import { SEARCH_DEBOUNCE_MS } from '@domain/directory';
import type { Coordinates } from '@domain/geo';
import { MAX_PLACE_QUERY_LENGTH, type Place } from '@domain/place';
import { collapseWhitespace } from '@domain/text';
import { useValue } from '@legendapp/state/react';
import { differenceBy } from 'es-toolkit/array';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PLACE_ICON_SIZE, PlaceList } from '@/components/directory/PlaceList';
import { ErrorView } from '@/components/feedback/ErrorView';
import { Notice } from '@/components/feedback/Notice';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { AppScrollView } from '@/components/ui/AppScrollView';
import { SearchField } from '@/components/ui/SearchField';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSession } from '@/state/session/session.context';

import { useRequest } from './useRequest';

interface PlaceSearchProps {
  onSelect: (place: Place) => void;
  /** Rows above the results, such as "Choose on map". */
  children?: ReactNode;
}

/** A search field with the matching places, or the recent and nearby ones. It fills its parent. */
export function PlaceSearch({ onSelect, children }: PlaceSearchProps): ReactNode {
  const { t } = useTranslation();
  const { directory, location, places } = useSession();
  const [text, setText] = useState('');
  // The origin is fixed on mount, so that a position update does not reorder the rows.
  const [origin] = useState<Coordinates | null>(
    () => location.state$.position.peek() ?? directory.getCenter(),
  );
  const query = useDebouncedValue(collapseWhitespace(text), SEARCH_DEBOUNCE_MS);
  const searchPlaces = useCallback(
    async (placeQuery: string) => {
      const matches = placeQuery === '' ? [] : await places.searchPlaces(placeQuery, origin);
      // The name of a town often matches no area, but the user may recognize a suggested one.
      const suggestions = matches.length > 0 ? [] : await places.searchPlaces('', origin);
      return { matches, suggestions };
    },
    [places, origin],
  );
  const request = useRequest(searchPlaces, query);
  const allRecentPlaces = useValue(places.recentPlaces$);
  const recentPlaces = query === '' ? allRecentPlaces : [];

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    places.addRecentPlace(place);
    onSelect(place);
  }

  function renderResults(): ReactNode {
    if (request.status === 'loading') {
      return <ListSkeleton rowCount={4} avatarSize={PLACE_ICON_SIZE} avatarRadius={RADII.pill} />;
    }
    if (request.status === 'error') {
      return (
        <ErrorView
          title={t('places.loadFailedTitle')}
          errorCode={request.errorCode}
          onRetry={request.retry}
        />
      );
    }
    const { matches, suggestions } = request.value;
    const listProps = { icon: 'map-marker-outline', origin, onSelect: selectPlace } as const;
    if (matches.length > 0) {
      return <PlaceList {...listProps} title={t('places.results')} places={matches} />;
    }
    return (
      <>
        {query !== '' && (
          <View style={styles.notice}>
            <Notice
              icon="map-marker-question-outline"
              tone="warning"
              message={t('places.noMatch')}
            />
          </View>
        )}
        <PlaceList
          {...listProps}
          title={t(origin ? 'places.nearby' : 'places.popular')}
          places={differenceBy(suggestions, recentPlaces, ({ id }) => id)}
        />
      </>
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('places.searchPlaceholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_PLACE_QUERY_LENGTH}
        style={styles.field}
      />
      <AppScrollView>
        {children}
        <PlaceList
          title={t('places.recent')}
          icon="history"
          places={recentPlaces}
          origin={origin}
          onSelect={selectPlace}
          onClear={places.clearRecentPlaces}
        />
        {renderResults()}
      </AppScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: 8, marginHorizontal: SCREEN_MARGIN },
  notice: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
