import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII } from '@/constants/layout';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';

interface TextFieldProps extends Omit<AppTextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  error?: string | null;
  hint?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing; the form rejects it. */
  lengthLimit?: number;
}

export function TextField({
  label,
  error,
  hint,
  lengthLimit,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { length } = inputProps.value;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      />
      {(!!error || hint !== undefined || lengthLimit !== undefined) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            {error ? (
              <FieldError message={error} />
            ) : (
              <AppText variant="caption" color="foregroundMuted">
                {hint}
              </AppText>
            )}
          </View>
          {lengthLimit !== undefined && (
            <AppText
              variant={error ? 'secondary' : 'caption'}
              color={length > lengthLimit ? 'error' : 'foregroundMuted'}
            >
              {length} / {lengthLimit}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  input: {
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.surface,
    borderRadius: RADII.field,
    borderWidth: 1,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: theme.colors.accent },
  invalid: { borderColor: theme.colors.error },
  footer: { flexDirection: 'row', gap: 12 },
  message: { flex: 1 },
}));
