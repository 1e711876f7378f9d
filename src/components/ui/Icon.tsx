import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/constants/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

export function isIconName(name: string): name is IconName {
  return name in MaterialCommunityIcons.glyphMap;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An icon is decorative. The control or the row that contains it carries the label. */
export function Icon({ name, size = 24, color = 'foreground' }: IconProps): ReactNode {
  const { theme } = useUnistyles();
  return <MaterialCommunityIcons name={name} size={size} color={theme.colors[color]} aria-hidden />;
}
