import { getPhoneRegion, normalizePhoneNumber } from '@domain/phone';
import type { PublicProfile } from '@domain/user';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/feedback/EmptyView';
import { useSession } from '@/state/session/session.context';

import { ContactList } from './ContactList';
import { NoContactsView } from './NoContactsView';
import { NumberSearchResult } from './NumberSearchResult';

interface ContactResultsProps {
  query: string;
  onSelect: (peer: PublicProfile) => void;
}

export function ContactResults({ query, onSelect }: ContactResultsProps): ReactNode {
  const { t } = useTranslation();
  const { account, contacts } = useSession();
  const region = useValue(() => getPhoneRegion(account.getAccount().phone ?? ''));
  const phone = normalizePhoneNumber(query, region);
  const sections = useValue(() => contacts.searchContacts(phone ?? query));

  // The number of an invitee also goes to the server: that person may have joined since the sync.
  if (phone !== null && !sections.members.some((member) => member.phone === phone)) {
    return <NumberSearchResult phone={phone} onSelect={onSelect} />;
  }
  if (sections.members.length > 0 || sections.invitees.length > 0) {
    return <ContactList key={query} sections={sections} onSelect={onSelect} />;
  }
  if (query === '') return <NoContactsView />;

  const isName = /\p{L}/u.test(query);
  return (
    <EmptyView
      icon={isName ? 'account-search-outline' : 'dialpad'}
      title={t(isName ? 'contacts.noMatchTitle' : 'contacts.incompleteNumberTitle')}
      message={t('contacts.numberSearchMessage')}
    />
  );
}
