import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { FILL_STYLE } from '@/constants/layout';

import { BottomInsetContext } from './bottom-inset.context';

interface ScreenProps {
  children: ReactNode;
  /** The safe-area edges to pad. A tab omits the bottom one, which the tab bar covers. */
  edges?: ('top' | 'bottom')[];
  /** Lets a list scroll under the home bar: the bottom inset goes to BottomInsetContext. */
  hasEdgeToEdgeList?: boolean;
}

/** The root of every screen. It keeps its content inside the safe area and above the keyboard. */
export function Screen({
  children,
  edges = ['top', 'bottom'],
  hasEdgeToEdgeList = false,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingTop = edges.includes('top') ? insets.top : 0;
  const paddingBottom = edges.includes('bottom') && !hasEdgeToEdgeList ? insets.bottom : 0;
  return (
    // The keyboard covers the bottom inset, so the offset removes that much padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={FILL_STYLE}
    >
      <View style={styles.screen(paddingTop, paddingBottom)}>
        <BottomInsetContext value={hasEdgeToEdgeList ? insets.bottom : 0}>
          {children}
        </BottomInsetContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (paddingTop: number, paddingBottom: number) => ({
    backgroundColor: theme.colors.background,
    flex: 1,
    paddingBottom,
    paddingTop,
  }),
}));
