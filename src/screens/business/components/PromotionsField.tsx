import { getPromotionStatus, promotionSchema } from '@domain/promotion';
import { PROVIDER_LIMITS } from '@domain/provider';
import { useValue } from '@legendapp/state/react';
import { parseISO } from 'date-fns/parseISO';
import { uniq } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import { useDateFormatter } from '@/screens/shared/useDateFormatter';
import { useSession } from '@/state/session/session.context';

import { PROMOTION_STATUS_STYLES } from '../promotion-status';
import { useToday } from '../useToday';
import { ItemListField } from './ItemListField';

export function PromotionsField(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const { business } = useSession();
  const promotions = useValue(() => business.getDraft().promotions);
  return (
    <ItemListField
      label={t('businessItems.promotionsLabel')}
      addLabel={t('businessItems.addPromotion')}
      limit={PROVIDER_LIMITS.maxPromotionCount}
      items={promotions.map((promotion) => {
        const status = getPromotionStatus(promotion, today);
        return {
          id: promotion.id,
          title: promotion.title,
          description: uniq([promotion.startsOn, promotion.endsOn])
            .map((date) => formatDate(parseISO(date)))
            .join(' – '),
          isValid: promotionSchema.safeParse(promotion).success,
          tag: (
            <Tag label={t(`businessItems.${status}Status`)} {...PROMOTION_STATUS_STYLES[status]} />
          ),
        };
      })}
      onOpenItem={(promotionId) => router.navigate(`/business/promotion/${promotionId}`)}
    />
  );
}
