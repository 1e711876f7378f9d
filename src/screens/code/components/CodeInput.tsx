import { CODE_LENGTH } from '@domain/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { RADII } from '@/constants/layout';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One invisible input covers the cells, so that autofill and paste deliver the whole code. */
export function CodeInput({ code, isInvalid, onChangeText }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <AppText variant="title" weight="semibold">
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        aria-label={t('auth.codeLabel')}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        inputMode="numeric"
        value={code}
        onChangeText={onChangeText}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  cells: { flexDirection: 'row', gap: 8 },
  cell: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.surface,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    flex: 1,
    justifyContent: 'center',
    minHeight: 62,
  },
  active: { borderColor: theme.colors.accent },
  invalid: { backgroundColor: theme.colors.errorContainer, borderColor: theme.colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFillObject, color: theme.colors.transparent, opacity: 0.02 },
}));
