import type { Membership } from '@domain/conversation';
import { useValue } from '@legendapp/state/react';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/layout/navigate-back';
import { IconButton } from '@/components/ui/IconButton';
import { useChatMenuItems } from '@/screens/shared/useChatMenuItems';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';
import { type MenuItem, useMenu } from '@/screens/shared/useMenu';

import { usePeerStatus, useSafetyFlows } from '../safety.flows';
import { useThread } from '../thread.context';

export function ConversationMenu({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const thread = useThread();
  const isListed = useValue(() => thread.getConversation()?.isListed ?? false);
  const chatItems = useChatMenuItems({ membership, isListed }, navigateBack);
  const safetyItems = useSafetyMenuItems(membership);
  const openMenu = useMenu(useConversationTitle(membership), [...chatItems, ...safetyItems]);
  return <IconButton icon="dots-vertical" label={t('safety.chatMenu')} onPress={openMenu} />;
}

function useSafetyMenuItems(membership: Membership): MenuItem[] {
  const { t } = useTranslation();
  const peerStatus = usePeerStatus(membership);
  const { blockPeer, unblockPeer, reportPeer } = useSafetyFlows(membership);

  return compact<MenuItem | false>([
    peerStatus !== 'deleted' && {
      value: 'report',
      icon: 'flag-outline',
      label: t('safety.report'),
      isDestructive: true,
      onSelect: reportPeer,
    },
    peerStatus === 'available' && {
      value: 'block',
      icon: 'cancel',
      label: t('safety.block'),
      isDestructive: true,
      onSelect: blockPeer,
    },
    peerStatus === 'blocked' && {
      value: 'unblock',
      icon: 'account-check-outline',
      label: t('safety.unblock'),
      onSelect: unblockPeer,
    },
  ]);
}
