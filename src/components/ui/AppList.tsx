import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, type Ref, use } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';

import { FILL_STYLE } from '@/constants/layout';

import { BottomInsetContext } from '../layout/bottom-inset.context';

// Only iOS can move the keyboard with the finger.
const KEYBOARD_PROPS = Platform.select<
  Pick<ScrollViewProps, 'keyboardDismissMode' | 'keyboardShouldPersistTaps'>
>({
  ios: { keyboardDismissMode: 'interactive', keyboardShouldPersistTaps: 'handled' },
  android: { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' },
});

/** A virtualized list that fills its parent. Its style props take plain objects, not Unistyles. */
export function AppList<Item>(
  props: LegendListProps<Item> & { ref?: Ref<LegendListRef> },
): ReactNode {
  const paddingBottom = use(BottomInsetContext);
  return (
    <LegendList
      style={FILL_STYLE}
      contentContainerStyle={{ paddingBottom }}
      {...KEYBOARD_PROPS}
      {...props}
    />
  );
}
