import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TOUCH_SIZE, RADII } from '@/constants/layout';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { playHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Text after the label that stays visible when the label is truncated. */
  suffix?: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Set this on a chip that is one of several options, and omit it on one that is an action. */
  isSelected?: boolean;
  isDestructive?: boolean;
}

export function Chip({
  label,
  suffix,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isDestructive = false,
}: ChipProps): ReactNode {
  const unselectedColor = isDestructive ? 'error' : 'foreground';
  const color = isSelected ? 'accent' : unselectedColor;

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={suffix === undefined ? label : `${label} ${suffix}`}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText
          variant="secondary"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {suffix !== undefined && (
          <AppText
            variant="secondary"
            weight="medium"
            color={color}
            maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
            style={styles.suffix}
          >
            {suffix}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The padding extends the touch target to 44 points and separates the lines of a wrapping row.
  touchTarget: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 4 },
  chip: {
    alignItems: 'center',
    backgroundColor: theme.colors.background,
    borderColor: theme.colors.border,
    borderRadius: RADII.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 2,
  },
  selected: {
    backgroundColor: theme.colors.accentContainer,
    borderColor: theme.colors.accentContainer,
  },
  label: { flexShrink: 1 },
  suffix: { flexShrink: 0 },
}));
