import { useValue } from '@legendapp/state/react';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { playHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useSession } from '@/state/session/session.context';

const TABS = [
  { routeName: 'index', labelKey: 'common.chatsTab', icon: 'message-text' },
  { routeName: 'directory', labelKey: 'common.directoryTab', icon: 'map-marker-radius' },
  { routeName: 'contacts', labelKey: 'contacts.title', icon: 'account-multiple' },
  { routeName: 'settings', labelKey: 'common.settingsTab', icon: 'cog' },
] as const;

/** The largest text scale at which four labels fit a 320-point window. */
const MAX_TEXT_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useValue(useSession().chats.state$.unreadConversationCount);

  function selectTab(routeName: string): void {
    playHaptic('selection');
    navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={styles.bar(insets.bottom)}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'foregroundMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={26} color={color} />
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {t(labelKey)}
            </AppText>
            {routeName === 'index' && unreadCount > 0 && (
              <View style={styles.badge}>
                <CountBadge
                  count={unreadCount}
                  maxTextScale={MAX_TEXT_SCALE}
                  label={t('chat.unreadChats', { count: unreadCount })}
                />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    backgroundColor: theme.colors.background,
    borderTopColor: theme.colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingBottom: bottomInset,
  }),
  tab: { alignItems: 'center', flex: 1, gap: 2, paddingBottom: 6, paddingTop: 10 },
  badge: {
    borderColor: theme.colors.background,
    borderRadius: 16,
    borderWidth: 2,
    left: '50%',
    marginLeft: 2,
    position: 'absolute',
    top: 0,
    transform: [{ scale: 0.9 }],
  },
}));
