import { MAX_DISPLAY_NAME_LENGTH } from '@domain/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PersonAvatar } from '@/components/avatars/PersonAvatar';
import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { FILL_STYLE, SCREEN_MARGIN } from '@/constants/layout';
import { LANGUAGE_NAMES } from '@/i18n/language-names';
import { useLanguage } from '@/i18n/useLanguage';
import { useLanguagePicker } from '@/screens/shared/useLanguagePicker';
import { useSession } from '@/state/session/session.context';

import { useProfileSetupFlows } from './profile-setup.flows';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const language = useLanguage();
  const openLanguagePicker = useLanguagePicker();
  const { name, nameError, changeName, saveAction } = useProfileSetupFlows();

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            {t('profile.setupTitle')}
          </AppText>
          <AppText color="foregroundMuted">{t('profile.setupMessage')}</AppText>
        </View>
        <View style={styles.avatar}>
          <PersonAvatar id={userId} name={name} size={104} />
        </View>
        <TextField
          label={t('profile.nameLabel')}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          value={name}
          error={nameError}
          lengthLimit={MAX_DISPLAY_NAME_LENGTH}
          onChangeText={changeName}
          onSubmitEditing={() => saveAction.run()}
        />
        <ListGroup>
          <ListRow
            icon="translate"
            label={t('common.language')}
            value={LANGUAGE_NAMES[language]}
            hasChevron
            onPress={openLanguagePicker}
          />
        </ListGroup>
      </ScrollView>
      <ActionBar>
        <Button
          label={t('common.continue')}
          isBusy={saveAction.isRunning}
          onPress={saveAction.run}
          style={FILL_STYLE}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, padding: SCREEN_MARGIN, paddingTop: 32 },
  introduction: { gap: 8 },
  avatar: { alignItems: 'center', paddingVertical: 4 },
});
