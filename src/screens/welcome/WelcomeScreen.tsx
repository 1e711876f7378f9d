import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '@/components/ui/Chip';
import { FILL_STYLE, SCREEN_MARGIN, SHORT_WINDOW_HEIGHT } from '@/constants/layout';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { useLanguage } from '@/i18n/useLanguage';
import { useLanguagePicker } from '@/screens/shared/useLanguagePicker';

import { Logo } from './components/Logo';
import { PhoneForm } from './components/PhoneForm';
import { WelcomeHero } from './components/WelcomeHero';

/** The height below the caret that holds an error and the "Send code" button. */
const CARET_BOTTOM_OFFSET = 150;

const CONTENT_STYLE = { flexGrow: 1 };

/** The scroll view moves the form above the keyboard. A Screen would move it a second time. */
export function WelcomeScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const language = useLanguage();
  const openLanguagePicker = useLanguagePicker();
  const isCompact = useWindowDimensions().height <= SHORT_WINDOW_HEIGHT;
  return (
    <View style={styles.screen(insets.top)}>
      <KeyboardAwareScrollView
        bottomOffset={CARET_BOTTOM_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={FILL_STYLE}
        contentContainerStyle={CONTENT_STYLE}
      >
        <View style={styles.introduction(isCompact)}>
          <View style={styles.header}>
            <Logo />
            <Chip icon="translate" label={LANGUAGE_NAMES[language]} onPress={openLanguagePicker} />
          </View>
          <WelcomeHero />
        </View>
        <PhoneForm />
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (topInset: number) => ({
    backgroundColor: theme.colors.background,
    flex: 1,
    paddingTop: topInset,
  }),
  introduction: (isCompact: boolean) => ({
    flexGrow: 1,
    gap: isCompact ? 12 : 36,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: isCompact ? 8 : SCREEN_MARGIN,
  }),
  header: {
    alignItems: 'center',
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
