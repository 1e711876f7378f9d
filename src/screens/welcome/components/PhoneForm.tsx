import { getCallingCode } from '@domain/phone';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createCorners, RADII, SCREEN_MARGIN } from '@/constants/layout';
import { getFlagEmoji } from '@/i18n/countries';

import { useWelcomeFlows } from '../welcome.flows';
import { LegalNotice } from './LegalNotice';

export function PhoneForm(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { region, phoneText, changePhoneText, sendCodeAction } = useWelcomeFlows();
  const { errorCode, errorMessage } = sendCodeAction;
  const callingCode = getCallingCode(region);

  return (
    <View style={styles.panel(insets.bottom)}>
      <AppText variant="heading">{t('auth.phoneLabel')}</AppText>
      <View style={styles.fields}>
        <Touchable
          aria-label={t('auth.countryCode', { callingCode })}
          onPress={() => router.navigate('/country')}
          style={[styles.field, styles.country]}
        >
          <AppText>
            {getFlagEmoji(region)} {callingCode}
          </AppText>
          <Icon name="chevron-down" size={18} />
        </Touchable>
        <AppTextInput
          aria-label={t('auth.phoneLabel')}
          autoComplete="tel"
          inputMode="tel"
          placeholder={t('auth.phonePlaceholder')}
          value={phoneText}
          onChangeText={changePhoneText}
          onSubmitEditing={() => sendCodeAction.run()}
          style={[styles.field, styles.number, errorCode === 'invalid-phone' && styles.invalid]}
        />
      </View>
      {errorMessage !== null && <FieldError message={errorMessage} />}
      <Button
        label={t('auth.sendCode')}
        isBusy={sendCodeAction.isRunning}
        onPress={sendCodeAction.run}
      />
      <LegalNotice />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: (bottomInset: number) => ({
    ...createCorners(RADII.sheet, 52, 0, 0),
    backgroundColor: theme.colors.accentContainer,
    gap: 14,
    paddingBottom: bottomInset,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 28,
  }),
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  field: {
    backgroundColor: theme.colors.background,
    borderColor: theme.colors.background,
    borderRadius: RADII.field,
    borderWidth: 1,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  country: { alignItems: 'center', flexDirection: 'row', gap: 4 },
  // At a large text size the calling code exceeds the remaining width, and the field moves below it.
  number: { flexGrow: 1, width: '58%' },
  invalid: { borderColor: theme.colors.error },
}));
