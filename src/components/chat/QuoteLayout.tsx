import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface QuoteLayoutProps {
  title: string;
  text: string;
  icon?: IconName;
}

/** Always two lines, so that a bubble keeps its height when its quote loads. */
export function QuoteLayout({ title, text, icon }: QuoteLayoutProps): ReactNode {
  return (
    <View style={styles.quote}>
      <AppText variant="secondary" weight="semibold" color="accent" numberOfLines={1}>
        {title}
      </AppText>
      <View style={styles.summary}>
        {icon && <Icon name={icon} size={16} color="foregroundMuted" />}
        <AppText variant="secondary" color="foregroundMuted" numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  quote: { borderLeftColor: theme.colors.brand, borderLeftWidth: 3, paddingLeft: 8 },
  summary: { alignItems: 'center', flexDirection: 'row', gap: 4 },
  text: { flexShrink: 1 },
}));
