import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FadeInView } from './FadeInView';

export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <FadeInView>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onPress}
        style={styles.scrim}
      />
    </FadeInView>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { backgroundColor: theme.colors.scrim, flex: 1 },
}));
