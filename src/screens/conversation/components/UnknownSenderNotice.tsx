import type { Membership } from '@domain/conversation';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { SCREEN_MARGIN } from '@/constants/layout';
import type { Conversation } from '@/lib/chat/conversation.repository';
import type { ContactSyncStore } from '@/state/contacts/contact-sync.store';
import { useSession } from '@/state/session/session.context';

import { usePeerStatus, useSafetyFlows } from '../safety.flows';
import { useThread } from '../thread.context';

/** Offers Block and Report for a sender outside the address book, until the user replies. */
export function UnknownSenderNotice({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const { contacts } = useSession();
  const thread = useThread();
  const peerStatus = usePeerStatus(membership);
  const { blockPeer, reportPeer } = useSafetyFlows(membership);
  const isUnknownSender = useValue(
    () => isUnsolicited(thread.getConversation()) && !contacts.isContact(membership.peer.userId),
  );
  // The permission is read after the stored contacts have loaded.
  const areContactsLoaded = useValue(() => contacts.sync.state$.permission.get() !== null);
  const isAddressBookKnown = useValue(() => isFullySynced(contacts.sync));
  // On a small phone, the notice and the keyboard together would cover the messages.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  if (!areContactsLoaded || !isUnknownSender || peerStatus !== 'available' || isKeyboardVisible)
    return null;
  return (
    <View style={styles.notice}>
      <AppText variant="secondary" weight="semibold" isCentered>
        {t(isAddressBookKnown ? 'safety.notInContactsTitle' : 'safety.unknownSenderTitle')}
      </AppText>
      <AppText variant="secondary" color="foregroundMuted" isCentered>
        {t('safety.unknownSenderMessage')}
      </AppText>
      <View style={styles.actions}>
        <Chip icon="cancel" label={t('safety.block')} isDestructive onPress={blockPeer} />
        <Chip icon="flag-outline" label={t('safety.report')} onPress={reportPeer} />
      </View>
    </View>
  );
}

function isFullySynced(sync: ContactSyncStore): boolean {
  const { permission, isLoading, errorCode } = sync.state$.get();
  return sync.isEnabled() && permission === 'granted' && !isLoading && errorCode === null;
}

/** Returns true if only the peer has written, and the peer is not a business that the user chose. */
function isUnsolicited(conversation: Conversation | undefined): boolean {
  if (conversation === undefined) return false;
  const { business, peer, peerLastDeliveredAt } = conversation.membership;
  // The watermark reveals an earlier message of the user even if this device has not loaded it.
  const hasEarlierOwnMessage = peerLastDeliveredAt > 0;
  const isLastMessageFromPeer = conversation.lastMessage?.senderId === peer.userId;
  return business === null && isLastMessageFromPeer && !hasEarlierOwnMessage;
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    backgroundColor: theme.colors.surface,
    borderBottomColor: theme.colors.border,
    borderBottomWidth: 1,
    paddingBottom: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
  },
  actions: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingTop: 4,
  },
}));
