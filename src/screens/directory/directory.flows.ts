import type { Coordinates } from '@domain/geo';
import { useValue } from '@legendapp/state/react';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useSession } from '@/state/session/session.context';

type ViewMode = 'list' | 'map';

interface DirectoryFlows {
  center: Coordinates | null;
  viewMode: ViewMode;
  setViewMode: (viewMode: ViewMode) => void;
}

export function useDirectoryFlows(): DirectoryFlows {
  const { categories, directory, location } = useSession();
  const center = useValue(directory.getCenter);
  const [viewMode, setViewMode] = useState<ViewMode>('list');

  useEffect(() => {
    categories.refreshCatalog();
    directory.activateSearch();
    // A user who searches around a chosen place is not asked for the permission again.
    if (directory.filters$.place.peek() === null) void location.refreshPosition();
    else location.refreshPositionIfPermitted();
  }, [categories, directory, location]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || viewMode === 'list') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setViewMode('list');
        return true;
      });
      return () => subscription.remove();
    }, [viewMode]),
  );

  return { center, viewMode, setViewMode };
}
