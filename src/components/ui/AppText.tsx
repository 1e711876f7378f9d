import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/constants/colors';
import {
  FONT_FAMILY,
  FONT_WEIGHTS,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'foreground',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      {...textProps}
      style={[
        styles.text(variant, weight ?? TEXT_VARIANTS[variant].weight, color),
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, weight: FontWeight, color: ColorName) => ({
    color: theme.colors[color],
    fontFamily: FONT_FAMILY,
    fontSize: TEXT_VARIANTS[variant].fontSize,
    fontWeight: FONT_WEIGHTS[weight],
    letterSpacing: TEXT_VARIANTS[variant].letterSpacing,
    lineHeight: TEXT_VARIANTS[variant].lineHeight,
  }),
  centered: { textAlign: 'center' },
}));
