import type { PublicProfile } from '@domain/user';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SCREEN_MARGIN } from '@/constants/layout';

import { ContactResults } from './ContactResults';

interface ContactBrowserProps {
  renderHeader: (actions: ReactNode) => ReactNode;
  onSelect: (peer: PublicProfile) => void;
}

/** The content of the Contacts tab and of New chat: one search field above its results. */
export function ContactBrowser({ renderHeader, onSelect }: ContactBrowserProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Undefined until the user selects a keyboard.
  const [inputMode, setInputMode] = useState<'text' | 'tel'>();
  const isKeypad = inputMode === 'tel';

  function selectKeyboard(nextInputMode: 'text' | 'tel'): void {
    setQuery('');
    setInputMode(nextInputMode);
  }

  return (
    <>
      {renderHeader(
        <IconButton
          variant="filled"
          icon={isKeypad ? 'keyboard-outline' : 'dialpad'}
          label={t(isKeypad ? 'contacts.searchByName' : 'contacts.searchByNumber')}
          onPress={() => selectKeyboard(isKeypad ? 'text' : 'tel')}
        />,
      )}
      <SearchField
        // The key mounts a new field, which takes the focus and opens the selected keyboard.
        key={inputMode}
        autoFocus={inputMode !== undefined}
        inputMode={inputMode}
        placeholder={t(isKeypad ? 'contacts.numberPlaceholder' : 'contacts.searchPlaceholder')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <ContactResults query={query.trim()} onSelect={onSelect} />
    </>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: 8, marginHorizontal: SCREEN_MARGIN } });
