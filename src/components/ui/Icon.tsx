import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/constants/colors';

import ICON_PATHS from './icon-paths.json';

/** A Material Design Icons name. `npm run icons:add -- name` adds one. */
export type IconName = keyof typeof ICON_PATHS;

export function isIconName(name: string): name is IconName {
  return name in ICON_PATHS;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An icon is decorative. The control or the row that contains it carries the label. */
export function Icon({ name, size = 24, color = 'foreground' }: IconProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <View aria-hidden pointerEvents="none">
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ICON_PATHS[name]} fill={theme.colors[color]} />
      </Svg>
    </View>
  );
}
