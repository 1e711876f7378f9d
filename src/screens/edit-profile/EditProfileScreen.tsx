import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ProfileForm } from '@/screens/shared/ProfileForm';

import { useEditProfileForm } from './edit-profile.flows';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useEditProfileForm();
  return (
    <Screen>
      <StackHeader title={t('profile.editTitle')} />
      <ProfileForm
        form={form}
        submitLabel={t('profile.save')}
        nameHint={t('profile.setupMessage')}
      />
    </Screen>
  );
}
