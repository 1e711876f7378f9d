import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/constants/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface InfoRowProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
}

/** One item of an explanation. It is not a control. */
export function InfoRow({ icon, iconColor = 'foregroundMuted', text }: InfoRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color={iconColor} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
