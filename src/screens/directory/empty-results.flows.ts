import { SEARCH_RADII_KM } from '@domain/directory';
import { useValue } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { useSession } from '@/state/session/session.context';

type EmptyResultAction = Pick<ButtonProps, 'label' | 'onPress'> | undefined;

/** The actions of an empty result. One that cannot produce more results is undefined. */
export function useEmptyResultActions(): Record<'widenAction' | 'clearAction', EmptyResultAction> {
  const { t } = useTranslation();
  const { filters$, results$, searchText$, clearSearch } = useSession().directory;
  const canClear = useValue(() => filters$.categoryId.get() !== null || searchText$.get() !== '');
  const isTruncated = useValue(results$.isTruncated);
  const widerRadiusKm = useValue(() => SEARCH_RADII_KM.find((km) => km > filters$.radiusKm.get()));

  const widenAction = widerRadiusKm && {
    label: t('directory.widenRadius', { radiusKm: widerRadiusKm }),
    onPress: () => filters$.radiusKm.set(widerRadiusKm),
  };
  return {
    widenAction: isTruncated ? undefined : widenAction,
    clearAction: canClear
      ? { label: t('directory.clearFilters'), onPress: clearSearch }
      : undefined,
  };
}
