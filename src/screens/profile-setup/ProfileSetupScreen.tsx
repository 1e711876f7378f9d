import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListRow';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';
import { LanguageRow } from '@/screens/shared/LanguageRow';
import { ProfileForm } from '@/screens/shared/ProfileForm';
import { useProfileForm } from '@/screens/shared/useProfileForm';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm();
  return (
    <Screen>
      <ProfileForm
        form={form}
        submitLabel={t('common.continue')}
        header={
          <View style={styles.introduction}>
            <AppText role="heading" variant="title">
              {t('profile.setupTitle')}
            </AppText>
            <AppText color="foregroundMuted" maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}>
              {t('profile.setupMessage')}
            </AppText>
          </View>
        }
      >
        <ListGroup>
          <LanguageRow />
        </ListGroup>
      </ProfileForm>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: 8, paddingTop: 28 } });
