import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/layout/Screen';
import { Chip } from '@/components/ui/Chip';
import { SCREEN_MARGIN } from '@/constants/layout';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { useLanguage } from '@/i18n/useLanguage';
import { useLanguagePicker } from '@/screens/shared/useLanguagePicker';

import { Logo } from './components/Logo';
import { PhoneForm } from './components/PhoneForm';
import { WelcomeHero } from './components/WelcomeHero';

export function WelcomeScreen(): ReactNode {
  const language = useLanguage();
  const openLanguagePicker = useLanguagePicker();
  return (
    <Screen edges={['top']}>
      <ScrollView
        style={styles.introduction}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.header}>
          <Logo />
          <Chip icon="translate" label={LANGUAGE_NAMES[language]} onPress={openLanguagePicker} />
        </View>
        <WelcomeHero />
      </ScrollView>
      <PhoneForm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flex: 1 },
  content: { gap: 36, padding: SCREEN_MARGIN },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
