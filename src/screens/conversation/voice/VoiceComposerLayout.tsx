import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/IconButton';
import { RADII } from '@/constants/layout';

import { ComposerLayout } from '../components/ComposerLayout';
import { ReplyBanner } from '../components/ReplyBanner';

interface VoiceComposerLayoutProps {
  onDiscard: () => void;
  onSend: () => void;
  /** Takes the position of the text field. */
  children: ReactNode;
}

export function VoiceComposerLayout({
  onDiscard,
  onSend,
  children,
}: VoiceComposerLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ComposerLayout
      banner={<ReplyBanner />}
      leadingButton={
        <IconButton
          icon="delete-outline"
          label={t('voice.discard')}
          variant="filled"
          onPress={onDiscard}
        />
      }
      trailingButton={
        <IconButton icon="arrow-up" label={t('chat.send')} variant="brand" onPress={onSend} />
      }
    >
      <View style={styles.field}>{children}</View>
    </ComposerLayout>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.pill,
    flex: 1,
    flexDirection: 'row',
    minHeight: 48,
    paddingHorizontal: 2,
  },
}));
