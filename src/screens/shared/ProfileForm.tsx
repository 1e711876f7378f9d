import { MAX_DISPLAY_NAME_LENGTH } from '@domain/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '@/components/layout/FormScrollView';
import { TextField } from '@/components/ui/TextField';

import { ProfilePhotoField } from './ProfilePhotoField';
import { SubmitBar } from './SubmitBar';
import type { ProfileFormState } from './useProfileForm';

interface ProfileFormProps {
  form: ProfileFormState;
  submitLabel: string;
  header?: ReactNode;
  nameHint?: string;
  /** Content below the name field. */
  children?: ReactNode;
}

/** The photo, the name and the submit button of Profile setup and Edit profile. */
export function ProfileForm({
  form,
  submitLabel,
  header,
  nameHint,
  children,
}: ProfileFormProps): ReactNode {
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
          hint={nameHint}
          lengthLimit={MAX_DISPLAY_NAME_LENGTH}
          onChangeText={changeName}
          onSubmitEditing={() => saveAction.run()}
        />
        {children}
      </FormScrollView>
      <SubmitBar label={submitLabel} action={saveAction} />
    </>
  );
}
