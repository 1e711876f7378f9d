import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import { navigateBack } from '@/components/layout/navigate-back';
import type { DirectoryFilters } from '@/state/directory/directory-filters';
import { useSession } from '@/state/session/session.context';

interface FiltersFlows {
  /** The applied filters with the sheet's edits. */
  filters: DirectoryFilters;
  editFilters: (changes: Partial<DirectoryFilters>) => void;
  applyFilters: () => void;
}

export function useFiltersFlows(): FiltersFlows {
  const { directory, location } = useSession();
  const { filters$, pendingFilters$ } = directory;
  const filters = useValue(() => ({ ...filters$.get(), ...pendingFilters$.get() }));

  useEffect(() => () => pendingFilters$.set({}), [pendingFilters$]);

  return {
    filters,
    editFilters: (changes) => pendingFilters$.assign(changes),
    applyFilters() {
      const isSwitchingToNearMe = filters.place === null && filters$.place.peek() !== null;
      if (isSwitchingToNearMe) void location.refreshPosition();
      filters$.assign(filters);
      navigateBack();
    },
  };
}
