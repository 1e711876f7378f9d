import type { Membership } from '@domain/conversation';
import { useValue } from '@legendapp/state/react';

import { useBlockAction, useUnblockAction } from '@/screens/shared/useBlockActions';
import { useConversationTitle } from '@/screens/shared/useConversationTitle';
import { useReportAction } from '@/screens/shared/useReportAction';
import { useSession } from '@/state/session/session.context';

interface SafetyFlows {
  blockPeer: () => void;
  unblockPeer: () => void;
  reportPeer: () => void;
}

export type PeerStatus = 'available' | 'blocked' | 'deleted';

/** A peer who has blocked this user is "available", because the app does not reveal that block. */
export function usePeerStatus({ peer }: Membership): PeerStatus {
  const { blocks } = useSession();
  const isBlocked = useValue(() => blocks.isBlocked(peer.userId));
  if (peer.isDeleted) return 'deleted';
  return isBlocked ? 'blocked' : 'available';
}

export function useSafetyFlows(membership: Membership): SafetyFlows {
  const { conversationId, peer, business } = membership;
  const title = useConversationTitle(membership);
  const blockAction = useBlockAction();
  const unblockAction = useUnblockAction();
  const reportAction = useReportAction();
  const displayName = business?.name ?? peer.displayName;

  return {
    blockPeer: () => blockAction.run({ id: peer.userId, displayName }, title),
    unblockPeer: () => unblockAction.run(peer.userId, title),
    reportPeer: () =>
      reportAction.run({ kind: 'user', userId: peer.userId, conversationId }, title),
  };
}
