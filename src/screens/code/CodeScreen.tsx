import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { navigateBack } from '@/components/layout/navigate-back';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Spinner } from '@/components/ui/Spinner';
import { TextLink } from '@/components/ui/TextLink';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/constants/layout';
import { formatNonBreakingPhone } from '@/i18n/format-phone';

import { useCodeFlows } from './code.flows';
import { CodeInput } from './components/CodeInput';
import { ResendControl } from './components/ResendControl';

export function CodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { codeRequest, code, changeCode, verifyAction, resendAction } = useCodeFlows();
  const errorMessage = verifyAction.errorMessage ?? resendAction.errorMessage;
  const canRetry = verifyAction.errorCode === 'unavailable';

  if (codeRequest === null) return <Redirect href="/welcome" />;
  return (
    <Screen>
      <StackHeader />
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            {t('auth.codeTitle')}
          </AppText>
          <View style={styles.row}>
            <AppText color="foregroundMuted">
              {t('auth.codeSentTo', { phone: formatNonBreakingPhone(codeRequest.phone) })}
            </AppText>
            <TextLink label={t('auth.changeNumber')} onPress={navigateBack} />
          </View>
        </View>
        <CodeInput
          code={code}
          isInvalid={verifyAction.errorCode !== null && !canRetry}
          onChangeText={changeCode}
        />
        {errorMessage !== null && <FieldError message={errorMessage} />}
        {canRetry && <Button label={t('common.tryAgain')} onPress={() => verifyAction.run(code)} />}
        <View style={styles.row}>
          {verifyAction.isRunning || resendAction.isRunning ? (
            <>
              <Spinner />
              <AppText variant="secondary" color="foregroundMuted">
                {t(verifyAction.isRunning ? 'auth.verifying' : 'auth.resending')}
              </AppText>
            </>
          ) : (
            <ResendControl resendAtMs={codeRequest.resendAtMs} onResend={resendAction.run} />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  introduction: { gap: 4 },
  row: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: MIN_TOUCH_SIZE,
  },
});
