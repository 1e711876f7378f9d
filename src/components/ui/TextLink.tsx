import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { MAX_COMPACT_TEXT_SCALE, type TextVariant } from '@/constants/typography';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  variant?: TextVariant;
}

/** A text action without padding, so that it aligns with the text around it. */
export function TextLink({ label, onPress, variant }: TextLinkProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.touchTarget}>
      <AppText
        variant={variant}
        weight="semibold"
        color="accent"
        maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
});
