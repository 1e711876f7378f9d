import type { DeletedContent } from '@domain/message-content';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TextWithFooter } from '@/components/chat/TextWithFooter';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

import type { MessageBodyProps, MessageKind } from './message-kind';

function describeDeletion(t: TFunction, isOwn: boolean): string {
  return t(isOwn ? 'messageActions.deletedByYou' : 'messageActions.deleted');
}

function DeletedBody({ isOwn, footer }: MessageBodyProps<DeletedContent>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextWithFooter footer={footer}>
      <View style={styles.icon}>
        <Icon name="cancel" size={15} color="foregroundMuted" />
      </View>{' '}
      <AppText color="foregroundMuted">{describeDeletion(t, isOwn)}</AppText>
    </TextWithFooter>
  );
}

export const deletedMessageKind: MessageKind<DeletedContent> = {
  Body: DeletedBody,
  summarizeContent: (_content, { t, isOwn }) => ({
    icon: 'cancel',
    text: describeDeletion(t, isOwn),
  }),
  isStatusHidden: true,
};

// An inline view ends at the baseline. The offset centers the icon on the letters.
const styles = StyleSheet.create({ icon: { transform: [{ translateY: 2 }] } });
