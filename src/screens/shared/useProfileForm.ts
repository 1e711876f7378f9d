import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@domain/user';
import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/state/session/session.context';

import { type Action, useAction } from './useAction';

export interface ProfileFormState {
  name: string;
  nameError: string | null;
  hasChanges: boolean;
  isSaved: boolean;
  changeName: (name: string) => void;
  saveAction: Action;
}

export function useProfileForm(): ProfileFormState {
  const { t } = useTranslation();
  const { account } = useSession();
  const savedName = useValue(() => account.getAccount().displayName ?? '');
  const [name, changeName] = useState(savedName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const parsedName = displayNameSchema.safeParse(name);
  const hasChanges = (parsedName.data ?? name) !== savedName;

  const saveAction = useAction(async () => {
    setHasSubmitted(true);
    if (!parsedName.success) return;
    if (hasChanges) await account.saveChanges({ displayName: parsedName.data });
    setIsSaved(true);
  }, 'inline');

  function getNameError(): string | null {
    if (parsedName.error?.issues[0]?.code === 'too_big') {
      return t('common.tooLong', { limit: MAX_DISPLAY_NAME_LENGTH });
    }
    return hasSubmitted && !parsedName.success ? t('profile.nameRequired') : null;
  }

  return { name, nameError: getNameError(), hasChanges, isSaved, changeName, saveAction };
}
