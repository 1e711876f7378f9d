import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { useApplication } from '@/state/application/application.context';

interface OfflineBannerProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Appears while the device is offline. The default `message` is about unsent messages. */
export function OfflineBanner({ message, style }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useValue(useApplication().deviceStatus.isOnline$);
  if (isOnline) return null;
  return (
    <Banner
      icon="cloud-off-outline"
      tone="warning"
      message={message ?? t('chat.offline')}
      style={style}
    />
  );
}
