import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type ColorName, type ColorPair, TONES } from '@/constants/colors';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADII } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { content: 'foreground', container: 'transparent' },
  filled: { content: 'foreground', container: 'surface' },
  floating: { content: 'foreground', container: 'background' },
  overlay: { content: 'onImage', container: 'scrim' },
  onImage: { content: 'onImage', container: 'transparent' },
  brand: TONES.brand,
} satisfies Record<string, ColorPair>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
  isBusy = false,
  style,
}: IconButtonProps): ReactNode {
  const { content, container } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button(container),
        variant === 'floating' && styles.floating,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? <Spinner color={content} /> : <Icon name={icon} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (container: ColorName) => ({
    alignItems: 'center',
    backgroundColor: theme.colors[container],
    borderRadius: RADII.pill,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
  }),
  floating: { borderColor: theme.colors.border, borderWidth: 1, boxShadow: FLOATING_SHADOW },
  disabled: { opacity: 0.45 },
}));
