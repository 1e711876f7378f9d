import { MAX_DISPLAY_NAME_LENGTH } from '@domain/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { FILL_STYLE } from '@/constants/layout';

import { ProfilePhotoField } from './ProfilePhotoField';
import type { ProfileFormState } from './useProfileForm';

interface ProfileFormProps {
  form: ProfileFormState;
  submitLabel: string;
  header?: ReactNode;
  /** Content below the name field. */
  children: ReactNode;
}

/** The photo, the name and the submit button of Profile setup and Edit profile. */
export function ProfileForm({ form, submitLabel, header, children }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const { name, nameError, changeName, saveAction } = form;
  return (
    <>
      <FormScrollView>
        {header}
        <ProfilePhotoField name={name} />
        <TextField
          label={t('profile.nameLabel')}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          value={name}
          error={nameError}
          lengthLimit={MAX_DISPLAY_NAME_LENGTH}
          onChangeText={changeName}
          onSubmitEditing={() => saveAction.run()}
        />
        {children}
      </FormScrollView>
      <ActionBar>
        <Button
          label={submitLabel}
          isBusy={saveAction.isRunning}
          onPress={saveAction.run}
          style={FILL_STYLE}
        />
      </ActionBar>
    </>
  );
}
