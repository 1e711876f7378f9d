import type { Membership } from '@domain/conversation';
import { useValue } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/state/session/session.context';

export function useConversationTitle({
  peer,
  business,
}: Pick<Membership, 'peer' | 'business'>): string {
  const { t } = useTranslation();
  const { contacts } = useSession();
  const localName = useValue(() => contacts.getLocalName(peer.userId));
  if (peer.isDeleted) return t('chat.deletedUser');
  return business?.name ?? localName ?? peer.displayName;
}
