import { formatPhoneNumber } from '@domain/phone';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PersonAvatar } from '@/components/avatars/PersonAvatar';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { AppText } from '@/components/ui/AppText';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useSession } from '@/state/session/session.context';

import { useSignOutAction } from './settings.flows';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId, account } = useSession();
  const { displayName, phone } = useValue(account.getAccount);
  const signOutAction = useSignOutAction();
  return (
    <Screen edges={['top']}>
      <TabHeader title={t('common.settingsTab')} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.profile}>
          <PersonAvatar id={userId} name={displayName ?? ''} size={64} />
          <View style={styles.identity}>
            <AppText variant="heading">{displayName}</AppText>
            <AppText variant="secondary" color="foregroundMuted">
              {formatPhoneNumber(phone ?? '')}
            </AppText>
          </View>
        </View>
        <ListGroup>
          <ListRow icon="logout" label={t('settings.signOut')} onPress={signOutAction.run} />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingBottom: SCREEN_MARGIN, paddingHorizontal: SCREEN_MARGIN },
  profile: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  identity: { flex: 1 },
});
