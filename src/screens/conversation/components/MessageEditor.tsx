import type { Message } from '@domain/message';
import { collapseWhitespace } from '@domain/text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuoteLayout } from '@/components/chat/QuoteLayout';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/screens/shared/useAction';
import { useDiscardPrompt } from '@/screens/shared/useDiscardPrompt';

import { getExcessLength } from '../message-length';
import { useThread } from '../thread.context';
import { ComposerField } from './ComposerField';
import { ComposerBanner, ComposerLayout } from './ComposerLayout';

/** Replaces the composer during an edit, so that the draft stays as it is. */
export function MessageEditor({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { composer$, editMessage } = useThread();
  const { kind, body: originalBody } = message.content;
  const [text, setText] = useState(originalBody);
  const body = text.trim();
  const excessLength = getExcessLength(text);
  const closeEditor = (): void => composer$.editedMessageId.set(undefined);

  const saveAction = useAction(async () => {
    if (body !== originalBody) await editMessage(message, body);
    closeEditor();
  });

  useDiscardPrompt(body !== originalBody);

  return (
    <ComposerLayout
      banner={
        <ComposerBanner cancelLabel={t('messageActions.cancelEdit')} onCancel={closeEditor}>
          <QuoteLayout
            title={t('messageActions.editMessage')}
            text={collapseWhitespace(originalBody)}
          />
        </ComposerBanner>
      }
      excessLength={excessLength}
      trailingButton={
        <IconButton
          icon="check"
          label={t('messageActions.saveEdit')}
          variant="brand"
          isDisabled={excessLength > 0 || (kind === 'text' && body === '')}
          onPress={saveAction.run}
        />
      }
    >
      <ComposerField
        label={t('chat.messageLabel')}
        focusKey={message.id}
        value={text}
        onChangeText={setText}
      />
    </ComposerLayout>
  );
}
