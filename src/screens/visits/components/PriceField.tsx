import { priceTextSchema, VISIT_LIMITS } from '@domain/visit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';

interface PriceFieldProps {
  priceText: string;
  onChange: (priceText: string) => void;
}

export function PriceField({ priceText, onChange }: PriceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { error } = priceTextSchema.safeParse(priceText);
  return (
    <TextField
      label={t('visits.priceLabel')}
      placeholder={t('visits.pricePlaceholder')}
      enterKeyHint="done"
      value={priceText}
      error={error && t('common.tooLong', { limit: VISIT_LIMITS.maxPriceLength })}
      onChangeText={onChange}
    />
  );
}
