import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { RADII, SCREEN_MARGIN } from '@/constants/layout';
import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

/** Appears while iOS shares only the contacts that the user has selected. */
export function LimitedAccessNotice(): ReactNode {
  const { t } = useTranslation();
  const { addressBook } = useApplication().device;
  const { sync } = useSession().contacts;
  const permission = useValue(sync.state$.permission);
  const extendAccess = useAction(async () => {
    await addressBook.presentAccessPicker();
    await sync.refreshContacts();
  }).run;

  if (permission !== 'limited') return null;
  return (
    <View style={styles.notice}>
      <AppText variant="secondary" style={styles.message}>
        {t('contacts.limitedMessage')}
      </AppText>
      <Chip label={t('contacts.chooseMore')} onPress={extendAccess} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    alignItems: 'center',
    backgroundColor: theme.colors.accentContainer,
    borderRadius: RADII.card,
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 4,
    paddingHorizontal: 16,
    paddingVertical: 12,
    rowGap: 4,
  },
  message: { flexBasis: 160, flexGrow: 1 },
}));
