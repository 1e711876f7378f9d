import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/ui/PickerField';
import { useSession } from '@/state/session/session.context';

export function LocationField({ isInvalid }: { isInvalid: boolean }): ReactNode {
  const { t } = useTranslation();
  const { lat, areaLabel, isLocationApproximate } = useValue(useSession().business.getDraft);
  const hasPin = lat !== null;
  const areaText = isLocationApproximate
    ? t('businessForm.approximateArea', { area: areaLabel })
    : areaLabel;
  return (
    <PickerField
      label={t('businessForm.locationLabel')}
      icon={hasPin ? 'map-marker-outline' : 'map-marker-plus-outline'}
      value={hasPin && areaLabel.trim() !== '' ? areaText : ''}
      placeholder={t('businessForm.locationPlaceholder')}
      error={isInvalid ? t('businessForm.locationRequired') : null}
      onPress={() => router.navigate('/business/location')}
    />
  );
}
