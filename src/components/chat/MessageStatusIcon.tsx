import type { MessageStatus } from '@domain/message';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TEXT_VARIANTS } from '@/constants/typography';

import { Icon, type IconName } from '../ui/Icon';

// Each status has its own shape, so that none depends on color alone.
const STATUS_ICONS: Record<MessageStatus, { name: IconName; color: ColorName }> = {
  sending: { name: 'clock-outline', color: 'foregroundMuted' },
  sent: { name: 'check', color: 'foregroundMuted' },
  delivered: { name: 'check-all', color: 'foregroundMuted' },
  read: { name: 'check-circle', color: 'accent' },
  failed: { name: 'alert-circle', color: 'error' },
};

export function MessageStatusIcon({ status }: { status: MessageStatus }): ReactNode {
  const { t } = useTranslation();
  const { lineHeight, maxScale } = TEXT_VARIANTS.caption;
  const size = lineHeight * Math.min(useWindowDimensions().fontScale, maxScale);
  return (
    <View accessible role="img" aria-label={t(`messageStatus.${status}`)}>
      <Icon {...STATUS_ICONS[status]} size={size} />
    </View>
  );
}
