import { useValue } from '@legendapp/state/react';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useSession } from '@/state/session/session.context';

/** Announces the outcome of each search, because the screen reader's focus stays in the field. */
export function useResultAnnouncement(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { results$, getProviders } = useSession().directory;
  const message = useValue(() => {
    const status = results$.status.get();
    if (status === 'loading') return null;
    if (status === 'error') return t('directory.loadFailedTitle');
    return t('places.providerCount', { count: getProviders().length });
  });

  useEffect(() => {
    if (message && navigation.isFocused()) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
