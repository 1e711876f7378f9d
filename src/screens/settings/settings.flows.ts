import { useTranslation } from 'react-i18next';

import type { AppearanceMode } from '@/platform/appearance/appearance';
import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';

/** Returns a function that opens the appearance sheet and applies the selection. */
export function useAppearancePicker(): () => void {
  const { t } = useTranslation();
  const { dialogs, preferences } = useApplication();
  return useAction(async () => {
    const mode = await dialogs.showChoiceSheet<AppearanceMode>({
      title: t('settings.appearance'),
      choices: [
        { value: 'system', icon: 'cellphone-cog', label: t('settings.systemAppearance') },
        { value: 'light', icon: 'white-balance-sunny', label: t('settings.lightAppearance') },
        { value: 'dark', icon: 'weather-night', label: t('settings.darkAppearance') },
      ],
      selectedValue: preferences.appearanceMode$.peek(),
    });
    if (mode !== null) preferences.appearanceMode$.set(mode);
  }).run;
}
