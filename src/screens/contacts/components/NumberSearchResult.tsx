import type { PublicProfile } from '@domain/user';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorView } from '@/components/feedback/ErrorView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { RADII } from '@/constants/layout';
import { formatNonBreakingPhone } from '@/i18n/format-phone';
import { useRequest } from '@/screens/shared/useRequest';
import { useSession } from '@/state/session/session.context';

import { useInviteAction } from '../contacts.flows';
import { CONTACT_AVATAR_SIZE, MemberRow } from './ContactRows';

interface NumberSearchResultProps {
  /** An E.164 number. */
  phone: string;
  onSelect: (peer: PublicProfile) => void;
}

export function NumberSearchResult({ phone, onSelect }: NumberSearchResultProps): ReactNode {
  const { t } = useTranslation();
  const { userId, blocks, contacts } = useSession();
  const blockedUserIds = useValue(blocks.listBlockedUserIds);
  const search = useRequest(contacts.findUserByPhone, phone);
  const inviteAction = useInviteAction();

  if (search.status === 'loading') {
    return <ListSkeleton rowCount={1} avatarSize={CONTACT_AVATAR_SIZE} avatarRadius={RADII.pill} />;
  }
  if (search.status === 'error') {
    return (
      <ErrorView
        title={t('contacts.searchFailedTitle')}
        errorCode={search.errorCode}
        onRetry={search.retry}
      />
    );
  }

  const peer = search.value;
  if (peer === null) {
    return (
      <EmptyView
        icon="account-search-outline"
        title={t('contacts.notMemberTitle')}
        message={t('contacts.notMemberMessage', { phone: formatNonBreakingPhone(phone) })}
        primaryAction={{ label: t('contacts.invite'), onPress: inviteAction.run }}
      />
    );
  }
  if (peer.userId === userId) {
    return (
      <EmptyView
        icon="account-outline"
        title={t('contacts.ownNumberTitle')}
        message={t('contacts.ownNumberMessage')}
      />
    );
  }
  if (blockedUserIds.includes(peer.userId)) {
    return (
      <EmptyView
        icon="cancel"
        title={t('contacts.blockedTitle')}
        message={t('contacts.blockedMessage')}
        primaryAction={{
          label: t('safety.blockedTitle'),
          onPress: () => router.navigate('/blocked'),
        }}
      />
    );
  }
  return <MemberRow profile={peer} localName="" phone={phone} onSelect={onSelect} />;
}
