import { LANGUAGES } from '@domain/language';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { useApplication } from '@/state/application/application.context';

import { useAction } from './useAction';

/** Returns a function that opens the language sheet and applies the selection. */
export function useLanguagePicker(): () => void {
  const { t } = useTranslation();
  const { dialogs, preferences } = useApplication();
  return useAction(async () => {
    const language = await dialogs.showChoiceSheet({
      title: t('common.language'),
      choices: LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      selectedValue: preferences.getLanguage(),
    });
    if (language !== null) preferences.selectedLanguage$.set(language);
  }).run;
}
