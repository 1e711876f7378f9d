import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { TextLink } from '@/components/ui/TextLink';
import { useOpenUrl } from '@/screens/shared/useOpenUrl';
import { useApplication } from '@/state/application/application.context';

export function LegalNotice(): ReactNode {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useApplication().device.links;
  const openUrl = useOpenUrl();
  return (
    <View>
      <AppText variant="caption" color="foregroundMuted" isCentered>
        {t('auth.dataNotice')}
      </AppText>
      <View style={styles.links}>
        <TextLink variant="caption" label={t('common.terms')} onPress={() => openUrl(termsUrl)} />
        <TextLink
          variant="caption"
          label={t('common.privacy')}
          onPress={() => openUrl(privacyUrl)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: 16, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
