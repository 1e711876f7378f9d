import { MAX_QUICK_REPLY_LENGTH, quickReplySchema } from '@domain/quick-reply';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/layout/navigate-back';
import { playHaptic } from '@/components/ui/haptics';
import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

interface QuickReplyEditorFlows {
  text: string;
  isNew: boolean;
  isBusy: boolean;
  errorMessage: string | null;
  changeText: (text: string) => void;
  saveReply: () => void;
  deleteReply: () => void;
}

/** Edits the reply with `replyId`, or a new one if there is none. */
export function useQuickReplyEditorFlows(replyId: string): QuickReplyEditorFlows {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useApplication();
  const { quickReplies } = useSession();
  const [savedText] = useState(
    () => quickReplies.listReplies()?.find(({ id }) => id === replyId)?.text ?? '',
  );
  const [text, setText] = useState(savedText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const validation = quickReplySchema.safeParse({ id: replyId, text });

  const saveAction = useAction(async () => {
    setHasSubmitted(true);
    if (!validation.success) return playHaptic('error');
    await quickReplies.saveReply(validation.data);
    setIsFinished(true);
  }, 'inline');

  const deleteAction = useAction(async () => {
    await quickReplies.deleteReply(replyId);
    setIsFinished(true);
  });

  const confirmDeletion = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: t('quickReplies.deleteTitle'),
      message: t('quickReplies.deleteMessage'),
      confirmLabel: t('quickReplies.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAction.run();
  }).run;

  const confirmDiscard = useAction(async (leaveAction: NavigationAction) => {
    const isConfirmed = await dialogs.confirm({
      title: t('quickReplies.discardTitle'),
      message: t('quickReplies.discardMessage'),
      confirmLabel: t('quickReplies.discard'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(leaveAction);
  }).run;

  usePreventRemove(!isFinished && text.trim() !== savedText, ({ data }) =>
    confirmDiscard(data.action),
  );

  // The screen closes after the render in which usePreventRemove stops blocking it.
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  function getErrorMessage(): string | null {
    const issue = validation.error?.issues[0];
    if (issue?.code === 'too_big') return t('common.tooLong', { limit: MAX_QUICK_REPLY_LENGTH });
    return issue && hasSubmitted ? t('quickReplies.textRequired') : saveAction.errorMessage;
  }

  return {
    text,
    isNew: savedText === '',
    isBusy: saveAction.isRunning || deleteAction.isRunning,
    errorMessage: getErrorMessage(),
    changeText: setText,
    saveReply: saveAction.run,
    deleteReply: confirmDeletion,
  };
}
