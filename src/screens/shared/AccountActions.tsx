import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/ListRow';

import { useSignOutAction } from './useSignOutAction';

/** "Sign out" and "Delete account", which a suspended user also has. */
export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const signOutAction = useSignOutAction();
  return (
    <ListGroup>
      <ListRow icon="logout" label={t('settings.signOut')} onPress={signOutAction.run} />
      <ListRow
        icon="trash-can-outline"
        label={t('account.delete')}
        isDestructive
        onPress={() => router.navigate('/delete-account')}
      />
    </ListGroup>
  );
}
