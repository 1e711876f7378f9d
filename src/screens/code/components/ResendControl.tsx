import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';
import { useCountdown } from '@/hooks/useCountdown';
import { formatDuration } from '@/i18n/format-time';

interface ResendControlProps {
  resendAtMs: number;
  onResend: () => void;
}

export function ResendControl({ resendAtMs, onResend }: ResendControlProps): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(resendAtMs);
  if (remainingSeconds === 0) return <TextLink label={t('auth.resendCode')} onPress={onResend} />;
  return (
    <AppText variant="secondary" color="foregroundMuted">
      {t('auth.resendCountdown', { time: formatDuration(remainingSeconds) })}
    </AppText>
  );
}
