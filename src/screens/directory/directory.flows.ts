import { SEARCH_RADII_KM, type SearchRadiusKm, searchRadiusSchema } from '@domain/directory';
import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

interface DirectoryFlows {
  radiusKm: SearchRadiusKm;
  chooseRadius: () => void;
}

export function useDirectoryFlows(): DirectoryFlows {
  const { t } = useTranslation();
  const { dialogs } = useApplication();
  const { categories, directory, location } = useSession();
  const radiusKm = useValue(directory.filters$.radiusKm);

  useEffect(() => {
    categories.refreshCatalog();
    void location.refreshPosition();
  }, [categories, location]);

  const chooseRadius = useAction(async () => {
    const choice = await dialogs.choose({
      title: t('directory.distance'),
      choices: SEARCH_RADII_KM.map((km) => ({
        value: String(km),
        label: t('directory.radius', { radiusKm: km }),
      })),
      selectedValue: String(radiusKm),
    });
    if (choice !== null) directory.filters$.radiusKm.set(searchRadiusSchema.parse(Number(choice)));
  }).run;

  return { radiusKm, chooseRadius };
}
