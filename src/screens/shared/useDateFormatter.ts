import { useValue } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { createDateFormatter, type DateFormatter } from '@/i18n/format-time';
import { useLanguage } from '@/i18n/useLanguage';
import { useApplication } from '@/state/application/application.context';

/** Renders the caller again when the language or the calendar day changes. */
export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { device, deviceStatus } = useApplication();
  const todayMs = useValue(deviceStatus.todayMs$);
  return createDateFormatter({
    t,
    language,
    todayMs,
    uses24HourClock: device.locale.uses24HourClock,
  });
}
