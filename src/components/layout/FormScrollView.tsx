import type { ReactNode, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { FILL_STYLE, SCREEN_MARGIN } from '@/constants/layout';

/** The action bar sits on the keyboard, and a field's counter or error is below its caret. */
const CARET_BOTTOM_OFFSET = 124;

const CONTENT_STYLE = { gap: 16, padding: SCREEN_MARGIN, paddingTop: 4 };

interface FormScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A column of fields that keeps the focused one above the keyboard and the action bar. */
export function FormScrollView({ ref, children }: FormScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={CARET_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={FILL_STYLE}
      contentContainerStyle={CONTENT_STYLE}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
