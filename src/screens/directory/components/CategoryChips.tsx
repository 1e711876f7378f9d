import { type Category, getCategoryName, listChildCategories } from '@domain/category';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryIcon } from '@/components/avatars/CategoryGradient';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useLanguage } from '@/i18n/useLanguage';
import { useSession } from '@/state/session/session.context';

/** A row of categories and, once one is selected, a row of its sub-categories. */
export function CategoryChips(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { categories, directory } = useSession();
  const catalog = useValue(categories.getCategories);
  const selectedId = useValue(directory.filters$.categoryId);
  const topLevelId = useValue(() => categories.getCategory(selectedId)?.parentId ?? selectedId);

  function renderChip(category: Category): ReactNode {
    const { id, parentId } = category;
    return (
      <Chip
        key={id}
        icon={parentId === null ? getCategoryIcon(category) : undefined}
        label={getCategoryName(category, language)}
        isSelected={id === selectedId || id === topLevelId}
        onPress={() => directory.filters$.categoryId.set(id === selectedId ? parentId : id)}
      />
    );
  }

  return (
    <>
      <ChipRow label={t('directory.category')}>
        <Chip
          label={t('common.all')}
          isSelected={selectedId === null}
          onPress={() => directory.filters$.categoryId.set(null)}
        />
        {listChildCategories(catalog, null).map(renderChip)}
      </ChipRow>
      {topLevelId !== null && (
        <ChipRow key={topLevelId} label={t('directory.subcategory')}>
          {listChildCategories(catalog, topLevelId).map(renderChip)}
        </ChipRow>
      )}
    </>
  );
}
