import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from './navigate-back';

interface StackHeaderProps {
  title?: string;
  /** Content that replaces the title. */
  children?: ReactNode;
  actions?: ReactNode;
  hasBorder?: boolean;
}

/** The header of a pushed screen, with a back button. */
export function StackHeader({ title, children, actions, hasBorder }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, hasBorder && styles.border]}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigateBack} />
      <View style={styles.content}>
        {title === undefined ? (
          children
        ) : (
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 2,
    minHeight: 60,
    paddingHorizontal: 6,
  },
  border: { borderBottomColor: theme.colors.border, borderBottomWidth: 1 },
  content: { flex: 1 },
  title: { paddingVertical: 4 },
}));
