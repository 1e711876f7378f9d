import type { Coordinates } from '@domain/geo';
import { router, useLocalSearchParams } from 'expo-router';

import type { ChosenPlace } from '@/state/directory/directory-filters';
import { useSession } from '@/state/session/session.context';

interface ChoosePlaceFlows {
  getInitialPoint: () => Coordinates | null;
  /** Null selects the user's position. */
  choosePlace: (place: ChosenPlace | null) => void;
  openMap: () => void;
}

/** With `?from=filters`, the choice goes to the filter sheet. Otherwise it applies at once. */
export function useChoosePlaceFlows(): ChoosePlaceFlows {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const { directory, location } = useSession();
  return {
    getInitialPoint: () => directory.pendingFilters$.place.peek() ?? directory.getCenter(),
    choosePlace(place) {
      if (place === null) void location.refreshPosition();
      if (from === 'filters') {
        directory.pendingFilters$.assign({ place });
        router.dismissTo('/filters');
      } else {
        directory.filters$.assign({ place });
        router.dismissTo('/directory');
      }
    },
    openMap: () => router.navigate({ pathname: '/choose-on-map', params: { from } }),
  };
}
