import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ContactBrowser } from '@/screens/contacts/components/ContactBrowser';
import { useOpenConversation } from '@/screens/shared/useOpenConversation';

export function NewChatScreen(): ReactNode {
  const { t } = useTranslation();
  const openAction = useOpenConversation('replace');
  return (
    <Screen hasEdgeToEdgeList>
      <ContactBrowser
        renderHeader={(actions) => (
          <StackHeader
            title={t('contacts.newChatTitle')}
            actions={<View style={styles.actions}>{actions}</View>}
          />
        )}
        onSelect={(peer) => openAction.run({ peer, business: null })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { marginRight: 14 } });
