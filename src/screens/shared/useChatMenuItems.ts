import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/lib/chat/conversation.repository';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { useAction } from './useAction';
import { useConversationTitle } from './useConversationTitle';
import type { MenuItem } from './useMenu';

/** Returns the pin, mute and delete items. A chat that is not listed can only be muted. */
export function useChatMenuItems(
  { membership, isListed }: Pick<Conversation, 'membership' | 'isListed'>,
  onDeleted?: () => void,
): MenuItem[] {
  const { t } = useTranslation();
  const { dialogs, notifications } = useApplication();
  const { chats, drafts, voiceDrafts } = useSession();
  const name = useConversationTitle(membership);
  const { conversationId, isMuted } = membership;
  const isPinned = membership.pinnedAt > 0;

  const togglePinned = useAction(() => chats.setPinned(conversationId, !isPinned)).run;
  const toggleMuted = useAction(() => chats.setMuted(conversationId, !isMuted)).run;
  const deleteChat = useAction(async () => {
    const isConfirmed = await dialogs.showConfirmation({
      title: t('chatList.deleteTitle', { name }),
      message: t('chatList.deleteMessage'),
      confirmLabel: t('chatList.deleteChat'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await chats.deleteChat(conversationId);
    drafts.writeDraft(conversationId, '');
    drafts.publishDraft(conversationId);
    await voiceDrafts.removeDraft(conversationId);
    notifications.dismissConversation(conversationId);
    onDeleted?.();
  }).run;

  const pinItem: MenuItem = {
    value: 'pin',
    icon: isPinned ? 'pin-off-outline' : 'pin-outline',
    label: t(isPinned ? 'chatList.unpin' : 'chatList.pin'),
    onSelect: togglePinned,
  };
  const muteItem: MenuItem = {
    value: 'mute',
    icon: isMuted ? 'bell-outline' : 'bell-off-outline',
    label: t(isMuted ? 'chatList.unmute' : 'chatList.mute'),
    description: isMuted ? undefined : t('chatList.muteDescription'),
    onSelect: toggleMuted,
  };
  const deleteItem: MenuItem = {
    value: 'delete',
    icon: 'trash-can-outline',
    label: t('chatList.deleteChat'),
    isDestructive: true,
    onSelect: deleteChat,
  };
  return isListed ? [pinItem, muteItem, deleteItem] : [muteItem];
}
