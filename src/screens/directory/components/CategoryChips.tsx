import { listChildCategories } from '@domain/category';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryChipRow } from '@/components/directory/CategoryChipRow';
import { useSession } from '@/state/session/session.context';

/** A row of categories and, once one is selected, a row of its sub-categories. */
export function CategoryChips(): ReactNode {
  const { t } = useTranslation();
  const { categories, directory } = useSession();
  const catalog = useValue(categories.getCategories);
  const selectedId = useValue(directory.filters$.categoryId);
  const topLevelId = useValue(() => categories.getCategory(selectedId)?.parentId ?? selectedId);

  return (
    <>
      <CategoryChipRow
        label={t('directory.category')}
        categories={listChildCategories(catalog, null)}
        selectedId={topLevelId}
        hasAllChip
        onSelect={(categoryId) => directory.filters$.categoryId.set(categoryId)}
      />
      {topLevelId !== null && (
        <CategoryChipRow
          key={topLevelId}
          label={t('directory.subcategory')}
          categories={listChildCategories(catalog, topLevelId)}
          selectedId={selectedId}
          onSelect={(categoryId) => directory.filters$.categoryId.set(categoryId ?? topLevelId)}
        />
      )}
    </>
  );
}
