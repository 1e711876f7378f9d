import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII } from '@/constants/layout';
import { MAX_ROW_TEXT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { SectionLabel } from './SectionLabel';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  icon: IconName;
  /** An empty value shows `placeholder`. */
  value: string;
  placeholder?: string;
  error?: string | null;
  onPress: () => void;
}

/** A field whose value the user selects in a sheet, a picker or another screen. */
export function PickerField({
  label,
  icon,
  value,
  placeholder,
  error,
  onPress,
}: PickerFieldProps): ReactNode {
  const text = value || placeholder;
  return (
    <View style={styles.field}>
      <SectionLabel>{label}</SectionLabel>
      <Touchable
        aria-label={text ? `${label}, ${text}` : label}
        accessibilityHint={error ?? undefined}
        onPress={() => onPress()}
        style={[styles.control, !!error && styles.invalid]}
      >
        <Icon name={icon} size={22} color={error ? 'error' : 'foregroundMuted'} />
        <AppText
          color={value ? 'foreground' : 'foregroundMuted'}
          style={styles.value}
          maxFontSizeMultiplier={MAX_ROW_TEXT_SCALE}
        >
          {text}
        </AppText>
        <Icon name="chevron-right" size={22} />
      </Touchable>
      {!!error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  control: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderColor: theme.colors.surface,
    borderRadius: RADII.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  invalid: { borderColor: theme.colors.error },
  value: { flex: 1 },
}));
