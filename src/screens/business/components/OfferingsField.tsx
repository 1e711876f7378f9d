import { offeringSchema, PROVIDER_LIMITS } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/state/session/session.context';

import { ItemListField } from './ItemListField';

export function OfferingsField(): ReactNode {
  const { t } = useTranslation();
  const { business } = useSession();
  const offerings = useValue(() => business.getDraft().offerings);
  return (
    <ItemListField
      label={t('businessItems.offeringsLabel')}
      addLabel={t('businessItems.addOffering')}
      limit={PROVIDER_LIMITS.maxOfferingCount}
      items={offerings.map((offering) => ({
        id: offering.id,
        title: offering.title,
        description: [t(`businessItems.${offering.kind}Kind`), offering.priceText?.trim()]
          .filter(Boolean)
          .join(' · '),
        isValid: offeringSchema.safeParse(offering).success,
      }))}
      onOpenItem={(offeringId) => router.navigate(`/business/offering/${offeringId}`)}
    />
  );
}
