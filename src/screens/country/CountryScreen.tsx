import type { Region } from '@domain/phone';
import { useValue } from '@legendapp/state/react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
    <Screen hasEdgeToEdgeList>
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
            <View style={styles.row}>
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
            </View>
          )}
          estimatedItemSize={52}
          recycleItems
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: 8, marginHorizontal: SCREEN_MARGIN },
  row: { paddingHorizontal: 4 },
});
