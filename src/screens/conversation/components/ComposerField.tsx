import { type ReactNode, useEffect, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { TRANSITION_DURATION_MS } from '@/constants/layout';
import { MAX_COMPACT_TEXT_SCALE, TEXT_VARIANTS } from '@/constants/typography';

interface ComposerFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isReadOnly?: boolean;
  /** The field takes the focus each time that this changes to a string. */
  focusKey?: string;
  /** A button at the end of the field. */
  accessory?: ReactNode;
}

export function ComposerField({
  label,
  value,
  onChangeText,
  isReadOnly,
  focusKey,
  accessory,
}: ComposerFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (focusKey === undefined) return;
    // Android shows no keyboard while the window of a closing menu still has the focus.
    const timer = setTimeout(() => inputRef.current?.focus(), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusKey]);

  return (
    <View style={styles.field}>
      <AppTextInput
        ref={inputRef}
        aria-label={label}
        multiline
        placeholder={label}
        // At a larger scale, the placeholder would break beside the buttons of an empty field.
        maxFontSizeMultiplier={value === '' ? MAX_COMPACT_TEXT_SCALE : TEXT_VARIANTS.body.maxScale}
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
  accessory: { flexDirection: 'row', paddingBottom: 2, paddingRight: 4 },
}));
