import { useValue } from '@legendapp/state/react';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorView } from '@/components/feedback/ErrorView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { RADII } from '@/constants/layout';
import { useAction } from '@/screens/shared/useAction';
import { useSession } from '@/state/session/session.context';

import { CONTACT_AVATAR_SIZE } from './ContactRows';
import { LimitedAccessNotice } from './LimitedAccessNotice';

/** Says why the list is empty, and offers the action that fills it. */
export function NoContactsView(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useSession().contacts;
  const isSyncEnabled = useValue(sync.isEnabled);
  const permission = useValue(sync.state$.permission);
  const isLoading = useValue(sync.state$.isLoading);
  const errorCode = useValue(sync.state$.errorCode);
  const openSettings = useAction(() => Linking.openSettings()).run;
  const enableSync = useAction(sync.enableSync).run;
  const refreshContacts = useAction(sync.refreshContacts, 'inline').run;

  if (permission === 'denied') {
    return (
      <EmptyView
        icon="account-lock-outline"
        title={t('contacts.deniedTitle')}
        message={t('contacts.deniedMessage')}
        primaryAction={{ label: t('common.openSettings'), onPress: openSettings }}
      />
    );
  }
  if (!isSyncEnabled || permission === 'undetermined') {
    return (
      <EmptyView
        icon="account-multiple-outline"
        title={t('contacts.explainerTitle')}
        message={t('contacts.explainerMessage')}
        primaryAction={{ label: t('contacts.findContacts'), onPress: enableSync }}
      />
    );
  }
  if (isLoading) {
    return <ListSkeleton rowCount={7} avatarSize={CONTACT_AVATAR_SIZE} avatarRadius={RADII.pill} />;
  }
  if (errorCode !== null) {
    return (
      <ErrorView
        title={t('contacts.syncFailedTitle')}
        errorCode={errorCode}
        onRetry={refreshContacts}
      />
    );
  }
  return (
    <>
      <LimitedAccessNotice />
      <EmptyView
        icon="account-multiple-outline"
        title={t('contacts.emptyTitle')}
        message={t('contacts.emptyMessage')}
        primaryAction={{ label: t('contacts.refresh'), onPress: refreshContacts }}
      />
    </>
  );
}
