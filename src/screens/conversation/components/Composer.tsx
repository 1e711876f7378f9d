import { MAX_MESSAGE_LENGTH } from '@domain/message-content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';

import { useComposerFlows } from '../composer.flows';

export function Composer(): ReactNode {
  const { t } = useTranslation();
  const { text, excessLength, changeText, sendText } = useComposerFlows();
  return (
    <View style={styles.composer}>
      {excessLength > 0 && (
        <FieldError
          message={t('chat.messageTooLong', { limit: MAX_MESSAGE_LENGTH, excessLength })}
        />
      )}
      <View style={styles.controls}>
        <AppTextInput
          aria-label={t('chat.messageLabel')}
          multiline
          placeholder={t('chat.messageLabel')}
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label={t('chat.send')}
          variant="brand"
          isDisabled={text.trim() === '' || excessLength > 0}
          onPress={sendText}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  composer: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  controls: { alignItems: 'flex-end', flexDirection: 'row', gap: 8 },
  input: {
    backgroundColor: theme.colors.surface,
    borderRadius: 24,
    flex: 1,
    maxHeight: 136,
    minHeight: 48,
    paddingBottom: 14,
    paddingHorizontal: 16,
    paddingTop: 14,
  },
  button: { marginBottom: 2 },
}));
