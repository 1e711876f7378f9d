import { MAX_MESSAGE_LENGTH } from '@domain/message-content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { RADII } from '@/constants/layout';

interface ComposerLayoutProps {
  banner: ReactNode;
  /** The number of characters over the limit. */
  excessLength?: number;
  leadingButton?: ReactNode;
  trailingButton: ReactNode;
  children: ReactNode;
}

export function ComposerLayout({
  banner,
  excessLength = 0,
  leadingButton,
  trailingButton,
  children,
}: ComposerLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.composer}>
      {banner}
      {excessLength > 0 && (
        <FieldError
          message={t('chat.messageTooLong', { limit: MAX_MESSAGE_LENGTH, excessLength })}
        />
      )}
      <View style={styles.controls}>
        {leadingButton && <View style={styles.button}>{leadingButton}</View>}
        {children}
        <View style={styles.button}>{trailingButton}</View>
      </View>
    </View>
  );
}

interface ComposerBannerProps {
  cancelLabel: string;
  onCancel: () => void;
  children: ReactNode;
}

/** Shows the message that the user replies to or edits. */
export function ComposerBanner({
  cancelLabel,
  onCancel,
  children,
}: ComposerBannerProps): ReactNode {
  return (
    <View style={styles.banner}>
      <View style={styles.bannerContent}>{children}</View>
      <IconButton icon="close" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  composer: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  controls: { alignItems: 'flex-end', flexDirection: 'row', gap: 8 },
  button: { marginBottom: 2 },
  banner: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.card,
    flexDirection: 'row',
    paddingLeft: 14,
    paddingRight: 4,
    paddingVertical: 8,
  },
  bannerContent: { flex: 1 },
}));
