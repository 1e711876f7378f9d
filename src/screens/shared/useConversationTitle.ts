import type { Membership } from '@domain/conversation';
import { useTranslation } from 'react-i18next';

export function useConversationTitle({ peer, business }: Membership): string {
  const { t } = useTranslation();
  if (peer.isDeleted) return t('chat.deletedUser');
  return business?.name ?? peer.displayName;
}
