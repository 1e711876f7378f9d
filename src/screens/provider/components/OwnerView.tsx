import type { ProviderListing } from '@domain/directory';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { FILL_STYLE } from '@/constants/layout';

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
        <>
          <Button
            icon="share-variant-outline"
            label={t('provider.share')}
            variant="secondary"
            onPress={shareAction.run}
            style={styles.secondaryButton}
          />
          <Button
            icon="pencil-outline"
            label={t('provider.editProfile')}
            onPress={() => router.dismissTo('/business')}
            style={FILL_STYLE}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ secondaryButton: { maxWidth: '50%' } });
