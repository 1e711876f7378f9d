import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppTextInput } from '@/components/ui/AppTextInput';

interface ComposerFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isReadOnly?: boolean;
  /** A button at the end of the field. */
  accessory?: ReactNode;
}

export function ComposerField({
  label,
  value,
  onChangeText,
  isReadOnly,
  accessory,
}: ComposerFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppTextInput
        aria-label={label}
        multiline
        placeholder={label}
        readOnly={isReadOnly}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    alignItems: 'flex-end',
    backgroundColor: theme.colors.surface,
    borderRadius: 24,
    flex: 1,
    flexDirection: 'row',
  },
  input: {
    flex: 1,
    maxHeight: 136,
    minHeight: 48,
    paddingBottom: 14,
    paddingLeft: 16,
    paddingRight: 12,
    paddingTop: 14,
  },
  accessory: { paddingBottom: 2, paddingRight: 4 },
}));
