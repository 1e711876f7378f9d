import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { useLanguage } from '@/i18n/useLanguage';

import { useLanguagePicker } from './useLanguagePicker';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openLanguagePicker = useLanguagePicker();
  return (
    <ListRow
      icon="translate"
      label={t('common.language')}
      value={LANGUAGE_NAMES[language]}
      hasChevron
      onPress={openLanguagePicker}
    />
  );
}
