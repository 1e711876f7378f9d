import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/components/feedback/Banner';

import { MapPointPicker } from './MapPointPicker';
import type { PointSelection } from './usePointSelection';

/** A MapPointPicker below a banner with instructions. It fills its parent. */
export function PointSelectionMap({ selection }: { selection: PointSelection }): ReactNode {
  const { t } = useTranslation();
  const { point, isLocating, isStalePosition, selectPoint } = selection;
  return (
    <>
      {(point === null || isStalePosition) && !isLocating ? (
        <Banner icon="crosshairs-off" tone="warning" message={t('location.noPosition')} />
      ) : (
        <Banner icon="gesture-swipe" tone="neutral" message={t('location.moveMap')} />
      )}
      <View style={styles.map}>
        <MapPointPicker point={point} onChange={selectPoint} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
