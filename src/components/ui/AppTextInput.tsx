import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { FONT_FAMILY, TEXT_VARIANTS } from '@/constants/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A TextInput with the theme's font and colors, and no container. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <TextInput
      cursorColor={theme.colors.accent}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
      placeholderTextColor={theme.colors.foregroundMuted}
      selectionColor={theme.colors.brand}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    color: theme.colors.foreground,
    fontFamily: FONT_FAMILY,
    fontSize: TEXT_VARIANTS.body.fontSize,
    minWidth: 0,
  },
}));
