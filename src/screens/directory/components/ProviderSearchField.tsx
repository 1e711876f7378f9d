import { MAX_SEARCH_TEXT_LENGTH } from '@domain/directory';
import { useValue } from '@legendapp/state/react';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { useSession } from '@/state/session/session.context';

interface ProviderSearchFieldProps {
  placeholder: string;
  style: StyleProp<ViewStyle>;
}

export function ProviderSearchField(props: ProviderSearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { searchText$ } = useSession().directory;
  const text = useValue(searchText$);

  // The field stays mounted under the filter sheet, where it would keep the keyboard open.
  useFocusEffect(useCallback(() => () => Keyboard.dismiss(), []));

  return (
    <SearchField
      {...props}
      aria-label={t('directory.searchProviders')}
      autoCapitalize="none"
      maxLength={MAX_SEARCH_TEXT_LENGTH}
      value={text}
      onChangeText={(nextText) => searchText$.set(nextText)}
    />
  );
}
