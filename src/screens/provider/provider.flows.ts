import type { ProviderSummary } from '@domain/directory';
import type { Coordinates } from '@domain/geo';
import { useValue } from '@legendapp/state/react';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';

import { navigateBack } from '@/components/layout/navigate-back';
import { playHaptic } from '@/components/ui/haptics';
import { type Action, useAction } from '@/screens/shared/useAction';
import { useBlockAction } from '@/screens/shared/useBlockActions';
import { useMenu } from '@/screens/shared/useMenu';
import { useReportAction } from '@/screens/shared/useReportAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

export function useBookmark(provider: ProviderSummary): {
  isSaved: boolean;
  toggleSaved: () => void;
} {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  const { saved } = useSession();
  const isSaved = useValue(() => saved.isSaved(provider.id));

  useEffect(() => saved.refreshListOnce(), [saved]);

  const toggleAction = useAction(async () => {
    playHaptic('selection');
    await saved.setSaved(provider, !isSaved);
    if (!isSaved) toasts.showToast(t('provider.savedToast'));
  });
  return { isSaved, toggleSaved: toggleAction.run };
}

export function useShareAction({ id, name, areaLabel }: ProviderSummary): Action {
  const { t } = useTranslation();
  return useAction(async () => {
    const url = Linking.createURL(`provider/${id}`);
    await Share.share({ message: t('provider.shareMessage', { name, area: areaLabel, url }) });
  });
}

export function useDirectionsAction({ lat, lng }: Coordinates): Action {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  // A geo URI lets an Android user choose among the installed navigation apps.
  const url =
    Platform.OS === 'android'
      ? `geo:${lat},${lng}?q=${lat},${lng}`
      : `https://maps.apple.com/?daddr=${lat},${lng}`;
  return useAction(() =>
    Linking.openURL(url).catch(() => toasts.showToast(t('provider.noMapsApp'))),
  );
}

/** Returns a function that opens the menu. */
export function useProviderMenu(provider: ProviderSummary): () => void {
  const { t } = useTranslation();
  const { id, name } = provider;
  const shareAction = useShareAction(provider);
  const reportAction = useReportAction();
  const blockAction = useBlockAction(navigateBack);

  return useMenu(name, [
    {
      value: 'share',
      icon: 'share-variant-outline',
      label: t('provider.share'),
      onSelect: shareAction.run,
    },
    {
      value: 'report',
      icon: 'flag-outline',
      label: t('safety.report'),
      isDestructive: true,
      onSelect: () => reportAction.run({ kind: 'provider', userId: id }, name),
    },
    {
      value: 'block',
      icon: 'cancel',
      label: t('safety.block'),
      isDestructive: true,
      onSelect: () => blockAction.run({ id, displayName: name }),
    },
  ]);
}
