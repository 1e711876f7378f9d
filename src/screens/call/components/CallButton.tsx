import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { playHaptic } from '@/components/ui/haptics';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';

import { CALL_COLORS } from '../call-colors';

const BUTTON_SIZE = 72;

const VARIANTS = {
  neutral: { background: CALL_COLORS.control, iconColor: 'onImage' },
  selected: { background: CALL_COLORS.selectedControl, iconColor: 'onBrand' },
  accept: { background: CALL_COLORS.accept, iconColor: 'onBrand' },
  end: { background: CALL_COLORS.end, iconColor: 'onImage' },
} as const;

interface CallButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'neutral' | 'accept' | 'end';
  /** Makes the button a switch. */
  isChecked?: boolean;
}

export function CallButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  isChecked,
}: CallButtonProps): ReactNode {
  const { background, iconColor } = VARIANTS[isChecked ? 'selected' : variant];
  return (
    <View style={styles.column}>
      <Touchable
        role={isChecked === undefined ? 'button' : 'switch'}
        aria-checked={isChecked}
        aria-label={label}
        onPress={() => {
          onPress();
          playHaptic('impact');
        }}
        style={styles.button}
      >
        <View style={styles.circle(background)}>
          <Icon name={icon} size={30} color={iconColor} />
        </View>
        <AppText
          variant="secondary"
          color="onImage"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
        >
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', flex: 1 },
  button: { alignItems: 'center', gap: 10, maxWidth: '100%' },
  circle: (backgroundColor: string) => ({
    alignItems: 'center',
    backgroundColor,
    borderRadius: BUTTON_SIZE / 2,
    height: BUTTON_SIZE,
    justifyContent: 'center',
    width: BUTTON_SIZE,
  }),
});
