import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/constants/colors';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  return <ActivityIndicator color={theme.colors[color]} aria-label={t('common.loading')} />;
}
