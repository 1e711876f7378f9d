import type { ProviderSummary } from '@domain/directory';
import type { Rating } from '@domain/review';
import { useValue } from '@legendapp/state/react';
import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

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

/** Returns the listing's totals, or those of reviews that have loaded since the profile opened. */
export function useProviderRating({ id, rating }: ProviderSummary): Rating {
  const { reviews } = useSession();
  const page = useValue(() => reviews.getReviews(id));
  const [earlierPage] = useState(page);
  return page && page !== earlierPage ? page.rating : rating;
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
