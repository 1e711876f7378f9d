import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RADII } from '@/constants/layout';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A placeholder cannot wrap, so a larger scale would cut it off. */
const MAX_TEXT_SCALE = 1.5;

interface SearchFieldProps extends Omit<AppTextInputProps, 'style'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={22} color="foregroundMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        // Android otherwise wraps a placeholder that is wider than the field.
        numberOfLines={1}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    paddingLeft: 16,
    paddingRight: 4,
  },
  input: { flex: 1, minHeight: 48, paddingHorizontal: 8 },
}));
