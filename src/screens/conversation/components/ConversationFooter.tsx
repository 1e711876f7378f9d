import type { Membership } from '@domain/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ActionBar } from '@/components/layout/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';

import { usePeerStatus, useSafetyFlows } from '../safety.flows';
import { Composer } from './Composer';

/** The composer, or the reason that it is closed. */
export function ConversationFooter({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const peerStatus = usePeerStatus(membership);
  const { unblockPeer } = useSafetyFlows(membership);

  if (peerStatus === 'available') return <Composer />;
  return (
    <ActionBar>
      <View style={styles.notice}>
        <AppText variant="secondary" color="foregroundMuted" isCentered>
          {t(`safety.${peerStatus}PeerNotice`)}
        </AppText>
        {peerStatus === 'blocked' && (
          <Button label={t('safety.unblock')} variant="secondary" onPress={unblockPeer} />
        )}
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ notice: { flex: 1, gap: 12, paddingTop: 4 } });
