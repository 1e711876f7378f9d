import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useThread } from '../thread.context';
import { ComposerBanner } from './ComposerLayout';
import { Quote } from './Quote';

export function ReplyBanner(): ReactNode {
  const { t } = useTranslation();
  const { composer$ } = useThread();
  const replyToId = useValue(composer$.replyToId);

  if (replyToId === undefined) return null;
  return (
    <ComposerBanner
      cancelLabel={t('messageActions.cancelReply')}
      onCancel={() => composer$.replyToId.set(undefined)}
    >
      <Quote messageId={replyToId} />
    </ComposerBanner>
  );
}
