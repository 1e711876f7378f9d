import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/constants/colors';
import { MAX_ROW_TEXT_SCALE } from '@/constants/typography';

import { AppText, type AppTextProps } from './AppText';
import { Icon, type IconName } from './Icon';

interface InfoRowProps extends Pick<AppTextProps, 'variant' | 'weight' | 'color'> {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
}

/** An icon with a line of information. It is not a control. */
export function InfoRow({
  icon,
  iconColor = 'foregroundMuted',
  text,
  ...textProps
}: InfoRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color={iconColor} />
      <AppText {...textProps} style={styles.text} maxFontSizeMultiplier={MAX_ROW_TEXT_SCALE}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
