import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';

interface TextWithFooterProps {
  /** Text, or nested AppText elements. */
  children: ReactNode;
  footer: ReactNode;
}

/** Puts the footer at the end of the text's last line, or on a new line if it does not fit. */
export function TextWithFooter({ children, footer }: TextWithFooterProps): ReactNode {
  return (
    <View style={styles.container}>
      <AppText>
        {children}
        {/* An invisible copy reserves the footer's width in the flow of the text. */}
        <View aria-hidden style={styles.spacer}>
          {footer}
        </View>
      </AppText>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 14, paddingVertical: 9 },
  spacer: { height: 10, opacity: 0, overflow: 'hidden', paddingLeft: 10 },
  footer: { bottom: 9, position: 'absolute', right: 14 },
});
