import { useValue } from '@legendapp/state/react';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { TextLink } from '@/components/ui/TextLink';
import { useSession } from '@/state/session/session.context';

import { useAction } from './useAction';

/** The "Near me" option. While the permission is denied, it is disabled and links to Settings. */
export function NearMeRow({
  isSelected,
  ...rowProps
}: Pick<ListRowProps, 'icon' | 'leading' | 'isSelected' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  const isDenied = useValue(useSession().location.state$.status) === 'denied';
  const openSettings = useAction(() => Linking.openSettings()).run;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ListRow
          {...rowProps}
          label={t('directory.nearMe')}
          description={isDenied ? t('directory.locationOff') : undefined}
          isSelected={isSelected && !isDenied}
          isDisabled={isDenied}
        />
      </View>
      {isDenied && (
        <View style={styles.link}>
          <TextLink
            label={t('directory.allowLocation')}
            variant="secondary"
            onPress={openSettings}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  // At a large text size the link exceeds the remaining width, and moves below the row.
  row: { flexGrow: 1, width: '72%' },
  link: { paddingRight: 16 },
});
