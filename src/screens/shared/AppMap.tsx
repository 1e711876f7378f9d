import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';

import { UserPositionDot } from '@/components/map/UserPositionDot';
import type { MapMarker, MapViewProps } from '@/platform/map/map';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

/** The device's map in the current theme, with the user's position if it is known. */
export function AppMap({
  markers = [],
  ...mapProps
}: Omit<MapViewProps, 'isDark' | 'label'>): ReactNode {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const { MapView } = useApplication().device.map;
  const position = useValue(useSession().location.state$.position);
  const positionMarker: MapMarker | null = position && {
    id: 'user-position',
    position,
    label: t('places.yourPosition'),
    anchor: 'center',
    content: <UserPositionDot />,
  };
  return (
    <MapView
      {...mapProps}
      label={t('places.map')}
      isDark={theme.isDark}
      markers={positionMarker ? [positionMarker, ...markers] : markers}
    />
  );
}
