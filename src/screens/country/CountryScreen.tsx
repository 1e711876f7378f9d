import type { Region } from '@domain/phone';
import { useValue } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyView } from '@/components/feedback/EmptyView';
import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { AppList } from '@/components/ui/AppList';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { SCREEN_MARGIN } from '@/constants/layout';
import { getFlagEmoji, searchCountries } from '@/i18n/countries';
import { useLanguage } from '@/i18n/useLanguage';
import { useApplication } from '@/state/application/application.context';

const LIST_CONTENT_STYLE = { paddingHorizontal: 4 };

export function CountryScreen(): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useApplication();
  const selectedRegion = useValue(signIn.phoneInput$.region);
  const [query, setQuery] = useState('');
  const countries = searchCountries(query, useLanguage());

  function selectRegion(region: Region): void {
    signIn.updatePhoneInput({ region });
    navigateBack();
  }

  return (
    <Screen>
      <StackHeader title={t('auth.countryTitle')} />
      <SearchField
        placeholder={t('auth.countrySearch')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {countries.length === 0 ? (
        <EmptyView
          icon="earth"
          title={t('auth.noCountryTitle')}
          message={t('auth.noCountryMessage')}
        />
      ) : (
        <AppList
          data={countries}
          dataKey={query}
          keyExtractor={({ region }) => region}
          renderItem={({ item: { region, name, callingCode } }) => (
            <ListRow
              leading={
                <AppText aria-hidden variant="heading">
                  {getFlagEmoji(region)}
                </AppText>
              }
              label={name}
              value={callingCode}
              isSelected={region === selectedRegion}
              onPress={() => selectRegion(region)}
            />
          )}
          estimatedItemSize={52}
          recycleItems
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: 8, marginHorizontal: SCREEN_MARGIN } });
