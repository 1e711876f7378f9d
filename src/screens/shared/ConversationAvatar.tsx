import type { Membership } from '@domain/conversation';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { BusinessTile } from '@/components/avatars/BusinessTile';
import { PersonAvatar } from '@/components/avatars/PersonAvatar';
import { useSession } from '@/state/session/session.context';

import { useConversationTitle } from './useConversationTitle';

interface ConversationAvatarProps {
  membership: Membership;
  size: number;
}

export function ConversationAvatar({ membership, size }: ConversationAvatarProps): ReactNode {
  const { peer, business } = membership;
  const { categories } = useSession();
  const category = useValue(() => categories.getCategory(business?.categoryId));
  const title = useConversationTitle(membership);

  if (peer.isDeleted) return <PersonAvatar id={peer.userId} name="" size={size} />;
  if (business) {
    return <BusinessTile category={category} photoPath={business.photoPath} size={size} />;
  }
  return <PersonAvatar id={peer.userId} name={title} photoPath={peer.photoPath} size={size} />;
}
