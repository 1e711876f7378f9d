import { MAX_QUICK_REPLY_LENGTH } from '@domain/quick-reply';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { SubmitBar } from '@/screens/shared/SubmitBar';

import { useQuickReplyEditorFlows } from './quick-reply-editor.flows';

export function QuickReplyEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { replyId } = useLocalSearchParams<{ replyId: string }>();
  const { text, isNew, isDeleting, validationMessage, changeText, saveAction, deleteReply } =
    useQuickReplyEditorFlows(replyId);

  return (
    <Screen>
      <StackHeader
        title={t(isNew ? 'quickReplies.newTitle' : 'quickReplies.editTitle')}
        actions={
          !isNew && (
            <IconButton
              icon="trash-can-outline"
              label={t('quickReplies.delete')}
              isBusy={isDeleting}
              isDisabled={saveAction.isRunning}
              onPress={deleteReply}
            />
          )
        }
      />
      <FormScrollView>
        <TextField
          label={t('quickReplies.textLabel')}
          placeholder={t('quickReplies.placeholder')}
          multiline
          autoFocus={isNew}
          value={text}
          lengthLimit={MAX_QUICK_REPLY_LENGTH}
          error={validationMessage}
          onChangeText={changeText}
        />
      </FormScrollView>
      <SubmitBar label={t('profile.save')} action={saveAction} isDisabled={isDeleting} />
    </Screen>
  );
}
