import { MAX_QUICK_REPLY_LENGTH } from '@domain/quick-reply';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { FILL_STYLE } from '@/constants/layout';

import { useQuickReplyEditorFlows } from './quick-reply-editor.flows';

export function QuickReplyEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { replyId } = useLocalSearchParams<{ replyId: string }>();
  const {
    text,
    isNew,
    isBusy,
    validationMessage,
    saveErrorMessage,
    changeText,
    saveReply,
    deleteReply,
  } = useQuickReplyEditorFlows(replyId);

  return (
    <Screen>
      <StackHeader
        title={t(isNew ? 'quickReplies.newTitle' : 'quickReplies.editTitle')}
        actions={
          !isNew && (
            <IconButton
              icon="trash-can-outline"
              label={t('quickReplies.delete')}
              isDisabled={isBusy}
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
        {saveErrorMessage !== null && <FieldError message={saveErrorMessage} />}
      </FormScrollView>
      <ActionBar>
        <Button label={t('profile.save')} isBusy={isBusy} onPress={saveReply} style={FILL_STYLE} />
      </ActionBar>
    </Screen>
  );
}
