import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { navigateBack } from '@/components/layout/navigate-back';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';

export const TOOLBAR_HEIGHT = 60;

export interface ToolbarAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface ProviderToolbarProps {
  title: string;
  actions: ToolbarAction[];
  /** False while the cover is behind the toolbar. */
  isOpaque: boolean;
}

export function ProviderToolbar({ title, actions, isOpaque }: ProviderToolbarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const variant = isOpaque ? 'plain' : 'overlay';
  return (
    <View
      pointerEvents={isOpaque ? 'auto' : 'box-none'}
      style={[styles.toolbar(insets.top), isOpaque && styles.opaque]}
    >
      {isFocused && !isOpaque && <StatusBar style="light" />}
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        variant={variant}
        onPress={navigateBack}
      />
      <View style={styles.title}>
        {isOpaque && (
          <AppText variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {actions.map((action, index) => (
        <IconButton key={index} {...action} variant={variant} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toolbar: (topInset: number) => ({
    alignItems: 'center',
    flexDirection: 'row',
    gap: 8,
    height: topInset + TOOLBAR_HEIGHT,
    paddingHorizontal: 12,
    paddingTop: topInset,
    position: 'absolute',
    width: '100%',
    zIndex: 1,
  }),
  opaque: {
    backgroundColor: theme.colors.background,
    boxShadow: `0 1px 0 ${theme.colors.border}`,
  },
  title: { flex: 1 },
}));
