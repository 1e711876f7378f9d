import { getPhoneRegion, normalizePhoneNumber } from '@domain/phone';
import { useValue } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { SearchField } from '@/components/ui/SearchField';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useSession } from '@/state/session/session.context';

import { NumberSearchResult } from './components/NumberSearchResult';

export function NewChatScreen(): ReactNode {
  const { t } = useTranslation();
  const { account } = useSession();
  const region = useValue(() => getPhoneRegion(account.getAccount().phone ?? ''));
  const [query, setQuery] = useState('');
  const phone = normalizePhoneNumber(query, region);

  return (
    <Screen>
      <StackHeader title={t('contacts.newChatTitle')} />
      <SearchField
        autoFocus
        inputMode="tel"
        placeholder={t('contacts.numberPlaceholder')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {phone === null ? (
        <EmptyView
          icon="dialpad"
          title={t(query === '' ? 'contacts.numberSearchTitle' : 'contacts.incompleteNumberTitle')}
          message={t('contacts.numberSearchMessage')}
        />
      ) : (
        <NumberSearchResult phone={phone} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: 8, marginHorizontal: SCREEN_MARGIN } });
