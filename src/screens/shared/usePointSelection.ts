import type { Coordinates } from '@domain/geo';
import { useValue } from '@legendapp/state/react';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useState } from 'react';

import { useSession } from '@/state/session/session.context';

export interface PointSelection {
  /** The point that the user chose, or else the device's position. */
  point: Coordinates | null;
  isCurrentPosition: boolean;
  /** True while `point` is missing or outdated because the device is still finding its position. */
  isLocating: boolean;
  /** True if `point` is the last known position, because the device found no current one. */
  isStalePosition: boolean;
  selectPoint: (point: Coordinates) => void;
}

/** The state of a MapPointPicker that starts at `initialPoint`, or else at the user's position. */
export function usePointSelection(initialPoint: Coordinates | null): PointSelection {
  const { location } = useSession();
  const position = useValue(location.state$.position);
  const status = useValue(location.state$.status);
  const [selectedPoint, selectPoint] = useState(initialPoint);
  const isPositionStale = useValue(location.isPositionStale$);
  const point = selectedPoint ?? position;
  const isDevicePosition = point !== null && isEqual(point, position);

  useEffect(() => {
    if (initialPoint === null) void location.refreshPosition();
  }, [initialPoint, location]);

  return {
    point,
    isCurrentPosition: isDevicePosition && !isPositionStale,
    isStalePosition: isDevicePosition && isPositionStale,
    isLocating: selectedPoint === null && (status === 'idle' || status === 'locating'),
    selectPoint,
  };
}
