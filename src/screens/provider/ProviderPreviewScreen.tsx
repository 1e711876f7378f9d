import { getPublicCoordinates, publishableProviderSchema } from '@domain/provider';
import { EMPTY_RATING } from '@domain/review';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { FILL_STYLE } from '@/constants/layout';
import { useRequest } from '@/screens/shared/useRequest';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { ProviderProfile } from './components/ProviderProfile';

/** Shows the owner's draft, unsaved edits included, as its listing would look. */
export function ProviderPreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useApplication().device.locale;
  const { userId, business, reviews } = useSession();
  // A draft has no totals. If the request fails, the preview shows the business as new.
  useRequest(reviews.loadReviews, userId);
  const rating = useValue(() => reviews.getReviews(userId)?.rating) ?? EMPTY_RATING;
  const provider = publishableProviderSchema.safeParse(useValue(business.getDraft)).data;
  const editAction = {
    label: t('provider.continueEditing'),
    onPress: () => router.dismissTo('/business'),
  };

  if (!provider) {
    return (
      <Screen>
        <StackHeader title={t('business.preview')} />
        <EmptyView
          icon="store-edit-outline"
          title={t('provider.previewIncompleteTitle')}
          message={t('provider.previewIncompleteMessage')}
          primaryAction={editAction}
        />
      </Screen>
    );
  }
  return (
    <ProviderProfile
      provider={{ ...provider, ...getPublicCoordinates(provider), id: userId, timeZone, rating }}
      notice={<Notice icon="eye-outline" tone="warning" message={t('provider.previewNotice')} />}
      buttons={<Button {...editAction} variant="secondary" style={FILL_STYLE} />}
    />
  );
}
