import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ActionBar } from '@/components/layout/ActionBar';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InfoRow } from '@/components/ui/InfoRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { FILL_STYLE, RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useSession } from '@/state/session/session.context';

import { useDeleteAccountAction } from './delete-account.flows';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const isSuspended = useValue(useSession().account.getAccount).status === 'suspended';
  const deleteAction = useDeleteAccountAction();
  return (
    <Screen>
      <StackHeader title={t('account.delete')} />
      {/* The content has no control, so a hardware keyboard must be able to focus the view itself. */}
      <ScrollView focusable contentContainerStyle={styles.content}>
        <View style={[styles.section, styles.warning]}>
          <AppText role="heading" weight="semibold" color="error">
            {t('account.removedTitle')}
          </AppText>
          <InfoRow icon="account-outline" iconColor="error" text={t('account.removedProfile')} />
          <InfoRow
            icon="storefront-outline"
            iconColor="error"
            text={t('account.removedBusiness')}
          />
          <InfoRow
            icon="image-multiple-outline"
            iconColor="error"
            text={t('account.removedMedia')}
          />
          <InfoRow icon="star-outline" iconColor="error" text={t('account.removedReviews')} />
          <InfoRow icon="message-text-outline" iconColor="error" text={t('account.removedChats')} />
        </View>
        <View style={styles.section}>
          <SectionLabel role="heading">{t('account.afterwardsTitle')}</SectionLabel>
          <InfoRow icon="calendar-remove-outline" text={t('account.afterwardsVisits')} />
          <InfoRow icon="forum-outline" text={t('account.afterwardsMessages')} />
          <InfoRow
            icon="cellphone"
            text={t(isSuspended ? 'account.afterwardsSuspension' : 'account.afterwardsNumber')}
          />
        </View>
      </ScrollView>
      <ActionBar>
        <Button
          label={t('account.deleteMyAccount')}
          variant="destructive"
          isBusy={deleteAction.isRunning}
          onPress={deleteAction.run}
          style={FILL_STYLE}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  section: { gap: 14, padding: 16 },
  warning: { backgroundColor: theme.colors.errorContainer, borderRadius: RADII.card },
}));
