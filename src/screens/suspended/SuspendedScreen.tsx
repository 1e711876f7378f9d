import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { Screen } from '@/components/layout/Screen';
import { SCREEN_MARGIN } from '@/constants/layout';
import { AccountActions } from '@/screens/shared/AccountActions';
import { useOpenUrl } from '@/screens/shared/useOpenUrl';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  const { supportUrl } = useApplication().device.links;
  const { account, calls } = useSession();
  const { suspensionReason = 'other' } = useValue(account.getAccount);
  const openUrl = useOpenUrl();

  // This screen replaces the Call screen, so a call in progress would continue without controls.
  useEffect(() => {
    if (calls.hasLiveCall()) calls.endCall();
  }, [calls]);

  return (
    <Screen>
      <EmptyView
        icon="account-lock-outline"
        tone="warning"
        title={t('account.suspendedTitle')}
        message={t('account.suspendedMessage', { reason: t(`account.${suspensionReason}Reason`) })}
        primaryAction={{ label: t('settings.contactSupport'), onPress: () => openUrl(supportUrl) }}
      />
      <View style={styles.actions}>
        <AccountActions />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: 16, paddingHorizontal: SCREEN_MARGIN },
});
