import {
  getPromotionStatus,
  MAX_PROMOTION_DETAIL_LENGTH,
  MAX_PROMOTION_TITLE_LENGTH,
  promotionSchema,
} from '@domain/promotion';
import { useValue } from '@legendapp/state/react';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { TextField } from '@/components/ui/TextField';
import { DateField } from '@/screens/shared/DateField';
import { useSession } from '@/state/session/session.context';

import { DraftItemLayout } from './components/DraftItemLayout';
import { useDraftItemFlows } from './draft-item.flows';
import { PROMOTION_STATUS_STYLES } from './promotion-status';
import { useToday } from './useToday';

const DEFAULT_DURATION_DAYS = 14;

export function PromotionScreen(): ReactNode {
  const { t } = useTranslation();
  const { promotionId } = useLocalSearchParams<{ promotionId: string }>();
  const { business } = useSession();
  const today = useToday();
  const defaultEndsOn = formatISO(addDays(parseISO(today), DEFAULT_DURATION_DAYS), {
    representation: 'date',
  });
  const items = useValue(() => business.getDraft().promotions);
  const { item, editItem, getTextError, finishEditing, removeItem } = useDraftItemFlows({
    items,
    blankItem: { id: promotionId, title: '', detail: '', startsOn: today, endsOn: defaultEndsOn },
    textFields: ['title', 'detail'],
    schema: promotionSchema,
    onItemsChange: (promotions) => business.editDraft({ promotions }),
  });
  const status = getPromotionStatus(item, today);

  function changeStartDate(startsOn: string): void {
    editItem({ startsOn, endsOn: startsOn > item.endsOn ? startsOn : item.endsOn });
  }

  return (
    <DraftItemLayout
      title={t('businessItems.promotionTitle')}
      onDone={finishEditing}
      onRemove={removeItem}
    >
      <TextField
        label={t('businessItems.titleLabel')}
        placeholder={t('businessItems.promotionPlaceholder')}
        value={item.title}
        lengthLimit={MAX_PROMOTION_TITLE_LENGTH}
        error={getTextError('title')}
        onChangeText={(title) => editItem({ title })}
      />
      <DateField
        label={t('businessItems.startsOnLabel')}
        date={item.startsOn}
        onChange={changeStartDate}
      />
      <DateField
        label={t('businessItems.endsOnLabel')}
        date={item.endsOn}
        minimumDate={item.startsOn}
        onChange={(endsOn) => editItem({ endsOn })}
      />
      <Notice message={t(`businessItems.${status}Hint`)} {...PROMOTION_STATUS_STYLES[status]} />
      <TextField
        label={t('businessItems.detailLabel')}
        hint={t('businessForm.optional')}
        multiline
        value={item.detail}
        lengthLimit={MAX_PROMOTION_DETAIL_LENGTH}
        error={getTextError('detail')}
        onChangeText={(detail) => editItem({ detail })}
      />
    </DraftItemLayout>
  );
}
