import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, type ColorPair, TONES } from '@/constants/colors';
import { createBrandCorners } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const BUTTON_HEIGHT = 52;

const VARIANTS = {
  primary: TONES.brand,
  secondary: TONES.accent,
  destructive: TONES.error,
  text: { content: 'accent', container: 'transparent' },
} satisfies Record<string, ColorPair>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getColors(variant: keyof typeof VARIANTS, isDisabled: boolean): ColorPair {
  if (!isDisabled) return VARIANTS[variant];
  return { content: 'foregroundMuted', container: variant === 'text' ? 'transparent' : 'border' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { content, container } = getColors(variant, isDisabled);
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button(container), style]}
    >
      <View style={styles.content(isBusy)}>
        {icon && <Icon name={icon} size={20} color={content} />}
        <AppText weight="semibold" color={content} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
      {isBusy && (
        <View style={styles.spinner}>
          <Spinner color={content} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (container: ColorName) => ({
    ...createBrandCorners(BUTTON_HEIGHT),
    alignItems: 'center',
    backgroundColor: theme.colors[container],
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 8,
  }),
  // The content stays in the layout behind the spinner, so that the button keeps its size.
  content: (isBusy: boolean) => ({
    alignItems: 'center',
    flexDirection: 'row',
    flexShrink: 1,
    gap: 8,
    opacity: isBusy ? 0 : 1,
  }),
  label: { flexShrink: 1 },
  spinner: { position: 'absolute' },
}));
