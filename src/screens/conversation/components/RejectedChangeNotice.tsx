import type { Message } from '@domain/message';
import { TOMBSTONE } from '@domain/message-change';
import type { RawContent } from '@domain/message-content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureRow } from '@/components/chat/FailureRow';
import { Chip } from '@/components/ui/Chip';
import { useAction } from '@/screens/shared/useAction';

import { useCopyText } from '../message-menu.flows';
import { useThread } from '../thread.context';

interface RejectedChangeNoticeProps {
  message: Message;
  rejectedContent: RawContent;
}

export function RejectedChangeNotice({
  message,
  rejectedContent: { kind, body },
}: RejectedChangeNoticeProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const dismissAction = useAction(useThread().dismissRejectedChange);
  const isDeletion = kind === TOMBSTONE.kind;
  return (
    <FailureRow message={t(isDeletion ? 'messageActions.notDeleted' : 'messageActions.notEdited')}>
      {body !== '' && <Chip label={t('messageActions.copyEdit')} onPress={() => copyText(body)} />}
      <Chip label={t('common.close')} onPress={() => dismissAction.run(message)} />
    </FailureRow>
  );
}
