import { formatPhoneNumber } from '@domain/phone';
import { useValue } from '@legendapp/state/react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PersonAvatar } from '@/components/avatars/PersonAvatar';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_PHONE_TEXT_SCALE } from '@/constants/typography';
import { useSession } from '@/state/session/session.context';

export function ProfileSummary(): ReactNode {
  const { t } = useTranslation();
  const { userId, account } = useSession();
  const { displayName, phone, photoPath } = useValue(account.getAccount);
  return (
    <View style={styles.summary}>
      <PersonAvatar id={userId} name={displayName ?? ''} photoPath={photoPath} size={64} />
      <View style={styles.identity}>
        <AppText variant="heading" numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText
          variant="secondary"
          color="foregroundMuted"
          maxFontSizeMultiplier={MAX_PHONE_TEXT_SCALE}
        >
          {formatPhoneNumber(phone ?? '')}
        </AppText>
      </View>
      <IconButton
        icon="pencil-outline"
        label={t('profile.editTitle')}
        variant="filled"
        onPress={() => router.navigate('/edit-profile')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  identity: { flex: 1 },
});
