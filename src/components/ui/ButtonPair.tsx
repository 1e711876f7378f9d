import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { WRAPPING_FILL_STYLE } from '@/constants/layout';

import { Button, type ButtonProps } from './Button';

type PairedButtonProps = Omit<ButtonProps, 'variant' | 'style'>;

interface ButtonPairProps {
  secondary: PairedButtonProps;
  primary: PairedButtonProps;
}

/** Two buttons that fill a row. They stack if their labels do not fit side by side. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactNode {
  return (
    <View style={styles.pair}>
      <Button {...secondary} variant="secondary" style={WRAPPING_FILL_STYLE} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { columnGap: 12, flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  // On a shared line, the primary button takes almost all of the free space.
  primary: { ...WRAPPING_FILL_STYLE, flexGrow: 100 },
});
