import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { useOpenConversation } from '@/screens/shared/useOpenConversation';

import { ContactBrowser } from './components/ContactBrowser';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const openAction = useOpenConversation();
  return (
    <Screen edges={['top']}>
      <ContactBrowser
        renderHeader={(actions) => <TabHeader title={t('contacts.title')} actions={actions} />}
        onSelect={(peer) => openAction.run({ peer, business: null })}
      />
    </Screen>
  );
}
