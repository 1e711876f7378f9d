// Every entry imports this file first, because StyleSheet.create needs the configured themes.
import { StyleSheet } from 'react-native-unistyles';

import { darkTheme, lightTheme, type Theme } from '@/constants/theme';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({
  themes: { light: lightTheme, dark: darkTheme },
  settings: { adaptiveThemes: true },
});
