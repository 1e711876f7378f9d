import { getPublicCoordinates, MAX_APPROXIMATION_ERROR_KM } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { PlaceIcon } from '@/components/directory/PlaceList';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { FILL_STYLE, SCREEN_MARGIN } from '@/constants/layout';
import { MapPointPicker } from '@/screens/shared/MapPointPicker';
import { PlaceSearch } from '@/screens/shared/PlaceSearch';
import { useSession } from '@/state/session/session.context';

import { AreaSuggestions } from './components/AreaSuggestions';
import { useLocationFlows } from './location.flows';

export function BusinessLocationScreen(): ReactNode {
  const { t } = useTranslation();
  const { getDraft, editDraft } = useSession().business;
  const { areaLabel, isLocationApproximate } = useValue(getDraft);
  const areaInputRef = useRef<TextInput>(null);
  const { point, pointError, areaError, confirmLocation } = useLocationFlows(areaInputRef);
  // The keyboard leaves the panel only enough height for the field.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isSearching, setIsSearching] = useState(false);

  usePreventRemove(isSearching, () => setIsSearching(false));

  if (isSearching) {
    return (
      <Screen hasEdgeToEdgeList>
        <StackHeader title={t('businessForm.locationLabel')} />
        <PlaceSearch
          onSelect={({ lat, lng, label }) => {
            editDraft({ lat, lng, areaLabel: label });
            setIsSearching(false);
          }}
        >
          <View style={styles.mapRow}>
            <ListRow
              leading={<PlaceIcon name="map-marker-plus-outline" tone="accent" />}
              label={t('businessForm.dropPin')}
              hasChevron
              onPress={() => setIsSearching(false)}
            />
          </View>
        </PlaceSearch>
      </Screen>
    );
  }

  const publicArea =
    point && isLocationApproximate
      ? {
          center: getPublicCoordinates({ ...point, isLocationApproximate }),
          radiusKm: MAX_APPROXIMATION_ERROR_KM,
        }
      : undefined;

  return (
    <Screen>
      <StackHeader
        title={t('businessForm.locationLabel')}
        actions={
          <IconButton
            icon="magnify"
            label={t('businessForm.searchAddress')}
            variant="filled"
            onPress={() => setIsSearching(true)}
            style={styles.search}
          />
        }
      />
      <View style={styles.map}>
        <MapPointPicker point={point} circle={publicArea} onChange={editDraft} />
      </View>
      <View style={styles.panel}>
        <ScrollView
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.panelContent}
        >
          {pointError !== null && (
            <View style={styles.fields}>
              <FieldError message={pointError} />
            </View>
          )}
          {/* The switch comes first, so that large text cannot push it out of the panel. */}
          {!isKeyboardVisible && (
            <SwitchRow
              icon={isLocationApproximate ? 'shield-home-outline' : 'earth'}
              label={t('businessForm.approximateLabel')}
              description={t(
                isLocationApproximate
                  ? 'businessForm.approximateNotice'
                  : 'businessForm.exactNotice',
              )}
              isOn={isLocationApproximate}
              onChange={(isOn) => editDraft({ isLocationApproximate: isOn })}
            />
          )}
          <View style={styles.fields}>
            <TextField
              ref={areaInputRef}
              label={t('businessForm.areaLabel')}
              placeholder={t('businessForm.areaPlaceholder')}
              autoCapitalize="words"
              enterKeyHint="done"
              value={areaLabel}
              error={areaError}
              onChangeText={(text) => editDraft({ areaLabel: text })}
            />
            {point && (
              <AreaSuggestions
                point={point}
                selectedLabel={areaLabel}
                onSelect={(label) => editDraft({ areaLabel: label })}
              />
            )}
          </View>
        </ScrollView>
      </View>
      <ActionBar>
        <Button
          label={t('businessForm.useLocation')}
          onPress={confirmLocation}
          style={FILL_STYLE}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 120, overflow: 'hidden' },
  search: { marginRight: 14 },
  mapRow: { paddingHorizontal: 4 },
  // The limit leaves the map enough height for its pin at a large text size.
  panel: { flexShrink: 1, maxHeight: '47%' },
  panelContent: { gap: 4, paddingHorizontal: 4, paddingVertical: 8 },
  fields: { gap: 8, paddingHorizontal: SCREEN_MARGIN - 4 },
});
