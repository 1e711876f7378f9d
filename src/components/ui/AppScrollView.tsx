import { type ReactNode, use } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SCREEN_MARGIN } from '@/constants/layout';

import { BottomInsetContext } from '../layout/bottom-inset.context';

/** A scroll view whose content fills it and ends one screen margin above the home bar. */
export function AppScrollView({
  children,
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactNode {
  const bottomInset = use(BottomInsetContext);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content(bottomInset), contentContainerStyle]}
      {...scrollProps}
    >
      {/* A nested scroll view, such as an ErrorView, must not pad the inset again. */}
      <BottomInsetContext value={0}>{children}</BottomInsetContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: (bottomInset: number) => ({ flexGrow: 1, paddingBottom: SCREEN_MARGIN + bottomInset }),
});
