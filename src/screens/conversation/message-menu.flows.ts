import type { Message } from '@domain/message';
import { canDeleteForEveryone, canEditMessage, canReplyTo } from '@domain/message-change';
import { useValue } from '@legendapp/state/react';
import { compact } from 'es-toolkit/array';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAction } from '@/screens/shared/useAction';
import type { MenuItem } from '@/screens/shared/useMenu';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

import { useThread } from './thread.context';

/** From this API level, Android 13, the system itself confirms a copy. */
const CLIPBOARD_OVERLAY_API_LEVEL = 33;

/** Returns false if the peer is deleted or blocked. The rules then deny every write of a message. */
export function useCanWriteMessages(): boolean {
  const { blocks } = useSession();
  const { getConversation } = useThread();
  return useValue(() => {
    const peer = getConversation()?.membership.peer;
    return peer !== undefined && !peer.isDeleted && !blocks.isBlocked(peer.userId);
  });
}

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  return useAction(async (text: string) => {
    await Clipboard.setStringAsync(text);
    if (Platform.OS === 'android' && Platform.Version >= CLIPBOARD_OVERLAY_API_LEVEL) return;
    toasts.showToast(t('messageActions.copied'));
  }).run;
}

export function useMessageMenuItems(message: Message): MenuItem[] {
  const { t } = useTranslation();
  const { dialogs } = useApplication();
  const { userId } = useSession();
  const thread = useThread();
  const canWrite = useCanWriteMessages();
  const copyText = useCopyText();
  const [openedAtMs] = useState(Date.now);
  const { id, content, createdAt, sendState } = message;

  const discardAction = useAction(() => thread.discardMessage(message));
  const deleteAction = useAction(async (operation: 'deleteForMe' | 'deleteForEveryone') => {
    const isConfirmed = await dialogs.showConfirmation({
      title: t(`messageActions.${operation}Title`),
      message: t(`messageActions.${operation}Message`),
      confirmLabel: t('messageActions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await thread[operation](message);
  });

  return compact<MenuItem | false>([
    canWrite &&
      canReplyTo(message) && {
        value: 'reply',
        icon: 'reply-outline',
        label: t('messageActions.reply'),
        onSelect: () => thread.startReply(id),
      },
    content.body !== '' && {
      value: 'copy',
      icon: 'content-copy',
      label: t('messageActions.copy'),
      onSelect: () => copyText(content.body),
    },
    canWrite &&
      canEditMessage(message, userId, openedAtMs) && {
        value: 'edit',
        icon: 'pencil-outline',
        label: t('messageActions.edit'),
        onSelect: () => thread.composer$.editedMessageId.set(id),
      },
    sendState !== 'sent' && {
      value: 'discard',
      icon: 'delete-outline',
      label: t('attachments.discard'),
      isDestructive: true,
      onSelect: discardAction.run,
    },
    createdAt !== null && {
      value: 'deleteForMe',
      icon: 'delete-outline',
      label: t('messageActions.deleteForMe'),
      isDestructive: true,
      onSelect: () => deleteAction.run('deleteForMe'),
    },
    canWrite &&
      canDeleteForEveryone(message, userId) && {
        value: 'deleteForEveryone',
        icon: 'delete-forever-outline',
        label: t('messageActions.deleteForEveryone'),
        isDestructive: true,
        onSelect: () => deleteAction.run('deleteForEveryone'),
      },
  ]);
}
