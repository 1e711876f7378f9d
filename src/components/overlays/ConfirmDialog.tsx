import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { createCorners, RADII, SCREEN_MARGIN } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Backdrop } from './Backdrop';
import { FadeInView } from './FadeInView';
import { ModalLayer } from './ModalLayer';

/** Keeps the message smaller than the title, whose own scale is limited. */
const MAX_MESSAGE_SCALE = 1.75;

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The default is "Cancel". Null removes the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const cancelDialog = (): void => onClose(false);
  return (
    <ModalLayer label={title} onRequestClose={cancelDialog}>
      <FadeInView>
        <View style={styles.container}>
          <Backdrop onPress={cancelDialog} />
          <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={cancelDialog}
            style={styles.dialog}
          >
            <ScrollView bounces={false} persistentScrollbar contentContainerStyle={styles.text}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <AppText color="foregroundMuted" maxFontSizeMultiplier={MAX_MESSAGE_SCALE}>
                {message}
              </AppText>
            </ScrollView>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onClose(true)}
            />
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="text"
                onPress={cancelDialog}
              />
            )}
          </View>
        </View>
      </FadeInView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 64,
  },
  dialog: {
    ...createCorners(RADII.sheet, RADII.sheet, 12, RADII.sheet),
    backgroundColor: theme.colors.background,
    borderColor: theme.colors.border,
    borderWidth: 1,
    flexShrink: 1,
    gap: 4,
    maxWidth: 360,
    padding: 24,
    paddingBottom: 16,
    width: '100%',
  },
  text: { gap: 8, paddingBottom: 16 },
}));
