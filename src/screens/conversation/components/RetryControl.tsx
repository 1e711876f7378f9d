import type { Message } from '@domain/message';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureRow } from '@/components/chat/FailureRow';
import { Chip } from '@/components/ui/Chip';
import { useAction } from '@/screens/shared/useAction';

import { useThread } from '../thread.context';

export function RetryControl({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { getConversation, retryMessage, discardMessage } = useThread();
  const isPeerDeleted = useValue(() => getConversation()?.membership.peer.isDeleted);
  const retryAction = useAction(() => retryMessage(message.id));
  const discardAction = useAction(() => discardMessage(message));
  return (
    <FailureRow message={t('chat.notSent')}>
      {/* An unsent attachment keeps its file on the device. */}
      {(isPeerDeleted || 'attachment' in message.content) && (
        <Chip label={t('attachments.discard')} onPress={discardAction.run} />
      )}
      {!isPeerDeleted && (
        <Chip icon="refresh" label={t('common.retry')} isDestructive onPress={retryAction.run} />
      )}
    </FailureRow>
  );
}
