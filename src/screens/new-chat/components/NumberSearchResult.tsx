import { formatPhoneNumber } from '@domain/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PersonAvatar } from '@/components/avatars/PersonAvatar';
import { EmptyView } from '@/components/feedback/EmptyView';
import { ErrorView } from '@/components/feedback/ErrorView';
import { ListSkeleton } from '@/components/feedback/Skeleton';
import { ListRow } from '@/components/ui/ListRow';
import { RADII } from '@/constants/layout';
import { useOpenConversation } from '@/screens/shared/useOpenConversation';
import { useRequest } from '@/screens/shared/useRequest';
import { useSession } from '@/state/session/session.context';

const AVATAR_SIZE = 48;

export function NumberSearchResult({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const { userId, contacts } = useSession();
  const search = useRequest(contacts.findUserByPhone, phone);
  const openAction = useOpenConversation('replace');

  if (search.status === 'loading') {
    return <ListSkeleton rowCount={1} avatarSize={AVATAR_SIZE} avatarRadius={RADII.pill} />;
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
        message={t('contacts.notMemberMessage', { phone: formatPhoneNumber(phone) })}
      />
    );
  }
  if (peer.userId === userId) {
    return (
      <EmptyView
        icon="account-outline"
        title={t('contacts.ownNumberTitle')}
        message={t('errors.message-to-self')}
      />
    );
  }
  return (
    <View style={styles.result}>
      <ListRow
        leading={<PersonAvatar id={peer.userId} name={peer.displayName} size={AVATAR_SIZE} />}
        label={peer.displayName}
        description={formatPhoneNumber(phone)}
        hasChevron
        onPress={() => openAction.run({ peer, business: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ result: { padding: 4 } });
