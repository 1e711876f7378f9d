import { ABUSE_REASONS, type AbuseReason } from '@domain/abuse-reason';
import { REPORTED_MESSAGE_COUNT, type ReportTarget } from '@domain/safety';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { type Action, useAction } from './useAction';

const REASON_ICONS: Record<AbuseReason, IconName> = {
  spam: 'bullhorn-outline',
  scam: 'cash-remove',
  harassment: 'account-alert-outline',
  inappropriate: 'eye-off-outline',
  other: 'dots-horizontal-circle-outline',
};

/** Asks for a reason and a confirmation, then sends the report. `name` is only displayed. */
export function useReportAction(): Action<[target: ReportTarget, name: string]> {
  const { t } = useTranslation();
  const { dialogs, toasts } = useApplication();
  const { reports } = useSession();

  return useAction(async (target: ReportTarget, name: string) => {
    const reason = await dialogs.showChoiceSheet({
      title: t('safety.reasonTitle'),
      choices: ABUSE_REASONS.map((value) => ({
        value,
        icon: REASON_ICONS[value],
        label: t(`safety.${value}Reason`),
      })),
    });
    if (reason === null) return;

    const isConfirmed = await dialogs.showConfirmation({
      title: t('safety.reportTitle', { name }),
      message: t(`safety.${target.kind}ReportMessage`, { messageCount: REPORTED_MESSAGE_COUNT }),
      confirmLabel: t('safety.sendReport'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await reports.sendReport(target, reason);
    toasts.showToast(t('safety.reportSent'));
  });
}
