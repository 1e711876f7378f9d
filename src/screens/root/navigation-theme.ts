import { DefaultTheme, type Theme as NavigationTheme } from 'expo-router';

import type { Theme } from '@/constants/theme';

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.brand,
    },
  };
}
