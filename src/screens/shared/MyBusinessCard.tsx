import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createBrandCorners } from '@/constants/layout';
import { MAX_ROW_TEXT_SCALE } from '@/constants/typography';
import { useSession } from '@/state/session/session.context';

/** Opens My business. It shows the profile's name and status, or an invitation to create one. */
export function MyBusinessCard(): ReactNode {
  const { t } = useTranslation();
  const { business } = useSession();
  const name = useValue(() => business.getDraft().name.trim());
  const statusText = useValue(() => {
    if (business.hasUnpublishedChanges()) return t('business.unpublishedChanges');
    if (business.hasUnsavedEdits()) return t('business.unsavedChanges');
    const status = business.getStatus();
    return status && t(`business.${status}Status`);
  });

  useEffect(() => void business.refreshProfile(), [business]);

  return (
    <Touchable onPress={() => router.navigate('/business')} style={styles.card}>
      <Icon name="storefront-outline" size={28} color="accent" />
      <View style={styles.text}>
        <AppText weight="semibold">{t('business.title')}</AppText>
        <AppText
          variant="secondary"
          color="foregroundMuted"
          maxFontSizeMultiplier={MAX_ROW_TEXT_SCALE}
        >
          {[name, statusText].filter(Boolean).join(' · ') || t('business.invitation')}
        </AppText>
      </View>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    ...createBrandCorners(52),
    alignItems: 'center',
    backgroundColor: theme.colors.accentContainer,
    flexDirection: 'row',
    gap: 12,
    padding: 16,
  },
  text: { flex: 1 },
}));
