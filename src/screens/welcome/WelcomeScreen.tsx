import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/layout/Screen';
import { Chip } from '@/components/ui/Chip';
import { SCREEN_MARGIN, SHORT_WINDOW_HEIGHT } from '@/constants/layout';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { useLanguage } from '@/i18n/useLanguage';
import { useLanguagePicker } from '@/screens/shared/useLanguagePicker';

import { Logo } from './components/Logo';
import { PhoneForm } from './components/PhoneForm';
import { WelcomeHero } from './components/WelcomeHero';

export function WelcomeScreen(): ReactNode {
  const language = useLanguage();
  const openLanguagePicker = useLanguagePicker();
  const isCompact = useWindowDimensions().height <= SHORT_WINDOW_HEIGHT;
  return (
    <Screen edges={['top']}>
      <ScrollView
        style={styles.introduction}
        contentContainerStyle={styles.content(isCompact)}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.header}>
          <Logo />
          <View style={styles.language}>
            <Chip icon="translate" label={LANGUAGE_NAMES[language]} onPress={openLanguagePicker} />
          </View>
        </View>
        <WelcomeHero />
      </ScrollView>
      <PhoneForm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The minimum keeps the language button visible when large text makes the form fill the window.
  introduction: { flex: 1, minHeight: 68 },
  content: (isCompact: boolean) => ({
    gap: isCompact ? 12 : 36,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: isCompact ? 8 : SCREEN_MARGIN,
  }),
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    justifyContent: 'space-between',
  },
  language: { flexShrink: 1 },
});
