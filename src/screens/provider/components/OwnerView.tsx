import type { ProviderListing } from '@domain/directory';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { ButtonPair } from '@/components/ui/ButtonPair';

import { useShareAction } from '../provider.flows';
import { ProviderProfile } from './ProviderProfile';

export function OwnerView({ provider }: { provider: ProviderListing }): ReactNode {
  const { t } = useTranslation();
  const shareAction = useShareAction(provider);
  return (
    <ProviderProfile
      provider={provider}
      notice={<Notice icon="eye-outline" tone="accent" message={t('provider.ownerNotice')} />}
      buttons={
        <ButtonPair
          secondary={{
            icon: 'share-variant-outline',
            label: t('provider.share'),
            onPress: shareAction.run,
          }}
          primary={{
            icon: 'pencil-outline',
            label: t('provider.editProfile'),
            onPress: () => router.dismissTo('/business'),
          }}
        />
      }
    />
  );
}
