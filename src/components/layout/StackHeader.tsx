import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SCREEN_MARGIN } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { navigateBack } from './navigate-back';

const HORIZONTAL_PADDING = 6;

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
      <View style={[styles.content, !actions && styles.endMargin]}>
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
    paddingHorizontal: HORIZONTAL_PADDING,
  },
  border: { borderBottomColor: theme.colors.border, borderBottomWidth: 1 },
  content: { flex: 1 },
  endMargin: { marginRight: SCREEN_MARGIN - HORIZONTAL_PADDING },
  title: { paddingVertical: 4 },
}));
