import { getCategoryName } from '@domain/category';
import { useValue } from '@legendapp/state/react';

import { useLanguage } from '@/i18n/useLanguage';
import { useSession } from '@/state/session/session.context';

/** Returns "Home services › Plumbing", or an empty string for an unknown `categoryId`. */
export function useCategoryPath(categoryId: string | null): string {
  const language = useLanguage();
  const { categories } = useSession();
  const category = useValue(() => categories.getCategory(categoryId));
  const parentCategory = useValue(() => categories.getCategory(category?.parentId));
  return [parentCategory, category]
    .flatMap((entry) => (entry ? getCategoryName(entry, language) : []))
    .join(' › ');
}
