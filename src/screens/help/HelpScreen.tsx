import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { AppScrollView } from '@/components/ui/AppScrollView';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SCREEN_MARGIN } from '@/constants/layout';
import { useOpenUrl } from '@/screens/shared/useOpenUrl';
import { useApplication } from '@/state/application/application.context';

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const { supportUrl, termsUrl, privacyUrl } = useApplication().device.links;
  const openUrl = useOpenUrl();
  const links = [
    { icon: 'lifebuoy', label: t('settings.contactSupport'), url: supportUrl },
    { icon: 'file-document-outline', label: t('settings.terms'), url: termsUrl },
    { icon: 'shield-lock-outline', label: t('settings.privacy'), url: privacyUrl },
  ] as const;

  return (
    <Screen hasEdgeToEdgeList>
      <StackHeader title={t('settings.help')} />
      <AppScrollView contentContainerStyle={styles.content}>
        <ListGroup>
          {links.map(({ icon, label, url }) => (
            <ListRow
              key={label}
              icon={icon}
              label={label}
              trailing={<Icon name="open-in-new" size={18} color="foregroundMuted" />}
              onPress={() => openUrl(url)}
            />
          ))}
        </ListGroup>
        <View style={styles.notes}>
          <SectionLabel role="heading">{t('settings.notesTitle')}</SectionLabel>
          <InfoRow icon="eye-off-outline" text={t('settings.numberNote')} />
          <InfoRow icon="flag-outline" text={t('settings.safetyNote')} />
          <InfoRow icon="wifi" text={t('auth.dataNotice')} />
        </View>
        <AppText variant="caption" color="foregroundMuted" isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </AppScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  notes: { flexGrow: 1, gap: 14, padding: 16 },
});
