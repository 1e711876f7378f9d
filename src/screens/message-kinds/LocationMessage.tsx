import type { LocationContent } from '@domain/location-content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TextWithFooter } from '@/components/chat/TextWithFooter';
import { MapPreview } from '@/screens/shared/MapPreview';

import { useAttachmentWidth } from './attachments/useAttachmentWidth';
import type { MessageBodyProps, MessageKind } from './message-kind';

function LocationBody({ content, footer }: MessageBodyProps<LocationContent>): ReactNode {
  const { t } = useTranslation();
  const width = useAttachmentWidth();
  return (
    <View style={styles.body(width)}>
      <View style={styles.frame}>
        <MapPreview point={content.location} />
      </View>
      <TextWithFooter footer={footer}>{content.body || t('location.title')}</TextWithFooter>
    </View>
  );
}

export const locationMessageKind: MessageKind<LocationContent> = {
  Body: LocationBody,
  summarizeContent: ({ body }, { t }) => ({
    icon: 'map-marker-outline',
    text: body || t('location.title'),
  }),
};

const styles = StyleSheet.create({
  body: (width: number) => ({ width }),
  frame: { padding: 4, paddingBottom: 0 },
});
