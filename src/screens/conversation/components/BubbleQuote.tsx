import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable } from '@/components/ui/Touchable';
import { useAttachmentWidth } from '@/screens/message-kinds/attachments/useAttachmentWidth';
import { useAction } from '@/screens/shared/useAction';

import { useThread } from '../thread.context';
import { Quote } from './Quote';

export function BubbleQuote({ messageId }: { messageId: string }): ReactNode {
  const { t } = useTranslation();
  const showAction = useAction(useThread().showMessage);
  // A long quote must not make the bubble wider than its attachment.
  const maxWidth = useAttachmentWidth();
  return (
    <Touchable
      accessibilityHint={t('messageActions.showOriginal')}
      aria-busy={showAction.isRunning}
      onPress={() => showAction.run(messageId)}
      style={[styles.quote(maxWidth), showAction.isRunning && styles.loading]}
    >
      <Quote messageId={messageId} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quote: (maxWidth: number) => ({ maxWidth, paddingHorizontal: 14, paddingTop: 11 }),
  loading: { opacity: 0.6 },
});
