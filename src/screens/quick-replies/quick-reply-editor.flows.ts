import { MAX_QUICK_REPLY_LENGTH, quickReplySchema } from '@domain/quick-reply';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/ui/haptics';
import { type Action, useAction } from '@/screens/shared/useAction';
import { useDiscardPrompt } from '@/screens/shared/useDiscardPrompt';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

interface QuickReplyEditorFlows {
  text: string;
  isNew: boolean;
  isDeleting: boolean;
  validationMessage: string | null;
  changeText: (text: string) => void;
  saveAction: Action;
  deleteReply: () => void;
}

/** Edits the reply with `replyId`, or a new one if there is none. */
export function useQuickReplyEditorFlows(replyId: string): QuickReplyEditorFlows {
  const { t } = useTranslation();
  const { dialogs } = useApplication();
  const { quickReplies } = useSession();
  const [savedText] = useState(
    () => quickReplies.listReplies()?.find(({ id }) => id === replyId)?.text ?? '',
  );
  const [text, setText] = useState(savedText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const closeScreen = useDiscardPrompt(text.trim() !== savedText);
  const validation = quickReplySchema.safeParse({ id: replyId, text });

  const saveAction = useAction(async () => {
    setHasSubmitted(true);
    if (!validation.success) return playHaptic('error');
    await quickReplies.saveReply(validation.data);
    closeScreen();
  }, 'inline');

  const deleteAction = useAction(async () => {
    await quickReplies.deleteReply(replyId);
    closeScreen();
  });

  const confirmDeletion = useAction(async () => {
    const isConfirmed = await dialogs.showConfirmation({
      title: t('quickReplies.deleteTitle'),
      message: t('quickReplies.deleteMessage'),
      confirmLabel: t('quickReplies.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAction.run();
  }).run;

  function getValidationMessage(): string | null {
    const issue = validation.error?.issues[0];
    if (issue?.code === 'too_big') return t('common.tooLong', { limit: MAX_QUICK_REPLY_LENGTH });
    return issue && hasSubmitted ? t('quickReplies.textRequired') : null;
  }

  return {
    text,
    isNew: savedText === '',
    isDeleting: deleteAction.isRunning,
    validationMessage: getValidationMessage(),
    changeText: setText,
    saveAction,
    deleteReply: confirmDeletion,
  };
}
