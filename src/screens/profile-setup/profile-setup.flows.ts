import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@domain/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, useAction } from '@/screens/shared/useAction';
import { useSession } from '@/state/session/session.context';

interface ProfileSetupFlows {
  name: string;
  nameError: string | null;
  changeName: (name: string) => void;
  saveAction: Action;
}

export function useProfileSetupFlows(): ProfileSetupFlows {
  const { t } = useTranslation();
  const { account } = useSession();
  const [name, changeName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedName = displayNameSchema.safeParse(name);

  const saveAction = useAction(async () => {
    setHasSubmitted(true);
    if (parsedName.success) await account.saveChanges({ displayName: parsedName.data });
  });

  function getNameError(): string | null {
    if (parsedName.error?.issues[0]?.code === 'too_big') {
      return t('common.tooLong', { limit: MAX_DISPLAY_NAME_LENGTH });
    }
    return hasSubmitted && !parsedName.success ? t('profile.nameRequired') : null;
  }

  return { name, nameError: getNameError(), changeName, saveAction };
}
