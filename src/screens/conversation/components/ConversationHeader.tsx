import type { Membership } from '@domain/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/layout/StackHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useStartCall } from '@/screens/shared/useStartCall';

import { usePeerStatus } from '../safety.flows';
import { ConversationMenu } from './ConversationMenu';
import { PeerIdentity } from './PeerIdentity';

export function ConversationHeader({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const peerStatus = usePeerStatus(membership);
  const startCall = useStartCall();
  return (
    <StackHeader
      hasBorder
      actions={
        <>
          {peerStatus === 'available' && (
            <IconButton
              icon="phone-outline"
              label={t('calls.call')}
              variant="filled"
              onPress={() => startCall.run(membership)}
            />
          )}
          <ConversationMenu membership={membership} />
        </>
      }
    >
      <PeerIdentity membership={membership} />
    </StackHeader>
  );
}
