import { useEffect } from 'react';

import { useDiscardPrompt } from '@/screens/shared/useDiscardPrompt';
import { type ProfileFormState, useProfileForm } from '@/screens/shared/useProfileForm';

/** Closes the screen after a save, and asks before it closes with an unsaved name. */
export function useEditProfileForm(): ProfileFormState {
  const form = useProfileForm();
  const closeScreen = useDiscardPrompt(form.hasChanges);

  useEffect(() => {
    if (form.isSaved) closeScreen();
  }, [form.isSaved, closeScreen]);

  return form;
}
