import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MapPointPicker } from '@/screens/shared/MapPointPicker';

import { useChoosePlaceFlows } from './choose-place.flows';

export function ChooseOnMapScreen(): ReactNode {
  const { t } = useTranslation();
  const { getInitialPoint, choosePlace } = useChoosePlaceFlows();
  const [point, setPoint] = useState(getInitialPoint);
  return (
    <Screen>
      <StackHeader title={t('directory.chooseOnMap')} hasBorder />
      <MapPointPicker point={point} onChange={setPoint} />
      <ActionBar>
        <View style={styles.footer}>
          <AppText variant="secondary" color="foregroundMuted" isCentered>
            {t('directory.chooseOnMapHint')}
          </AppText>
          <Button
            label={t('directory.searchHere')}
            isDisabled={point === null}
            onPress={() => point && choosePlace({ ...point, label: null })}
          />
        </View>
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: 12 } });
