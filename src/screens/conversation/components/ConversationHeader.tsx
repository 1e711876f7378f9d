import type { Membership } from '@domain/conversation';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/layout/StackHeader';

import { PeerIdentity } from './PeerIdentity';

export function ConversationHeader({ membership }: { membership: Membership }): ReactNode {
  return (
    <StackHeader hasBorder>
      <PeerIdentity membership={membership} />
    </StackHeader>
  );
}
