import type { PublicProfile } from '@domain/user';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/components/feedback/Banner';
import { AppList } from '@/components/ui/AppList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SCREEN_MARGIN } from '@/constants/layout';
import type { Contact, ContactSections } from '@/lib/contacts/contact';
import { useAction } from '@/screens/shared/useAction';
import { useSession } from '@/state/session/session.context';

import { InviteeRow, MemberRow } from './ContactRows';
import { LimitedAccessNotice } from './LimitedAccessNotice';

type HeadingKey = 'contacts.membersHeading' | 'contacts.invite';
type ListItem = HeadingKey | Contact;

interface ContactListProps {
  sections: ContactSections;
  onSelect: (peer: PublicProfile) => void;
}

function createSection(headingKey: HeadingKey, contacts: Contact[]): ListItem[] {
  return contacts.length === 0 ? [] : [headingKey, ...contacts];
}

export function ContactList({ sections, onSelect }: ContactListProps): ReactNode {
  const refreshAction = useAction(useSession().contacts.sync.refreshContacts);
  const items = [
    ...createSection('contacts.membersHeading', sections.members),
    ...createSection('contacts.invite', sections.invitees),
  ];

  function renderItem({ item }: { item: ListItem }): ReactNode {
    if (typeof item === 'string') return <SectionHeading headingKey={item} />;
    const { profile, localName, phone } = item;
    if (profile === null) return <InviteeRow localName={localName} phone={phone} />;
    return <MemberRow profile={profile} localName={localName} phone={phone} onSelect={onSelect} />;
  }

  return (
    <AppList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.phone)}
      renderItem={renderItem}
      ListHeaderComponent={SyncNotices}
      estimatedItemSize={66}
      recycleItems
      refreshing={refreshAction.isRunning}
      onRefresh={refreshAction.run}
    />
  );
}

function SectionHeading({ headingKey }: { headingKey: HeadingKey }): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionLabel role="heading" style={styles.heading}>
      {t(headingKey)}
    </SectionLabel>
  );
}

function SyncNotices(): ReactNode {
  const { t } = useTranslation();
  const errorCode = useValue(useSession().contacts.sync.state$.errorCode);
  return (
    <>
      {errorCode !== null && (
        <Banner icon="sync-alert" tone="warning" message={t('contacts.outdatedMessage')} />
      )}
      <LimitedAccessNotice />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
});
