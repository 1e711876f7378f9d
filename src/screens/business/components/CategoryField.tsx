import { type Category, getCategoryName, listChildCategories } from '@domain/category';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryIcon } from '@/components/avatars/CategoryGradient';
import { PickerField } from '@/components/ui/PickerField';
import { useLanguage } from '@/i18n/useLanguage';
import { useAction } from '@/screens/shared/useAction';
import { useCategoryPath } from '@/screens/shared/useCategoryPath';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

export function CategoryField({ isInvalid }: { isInvalid: boolean }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { dialogs } = useApplication();
  const { business, categories } = useSession();
  const category = useValue(() => categories.getCategory(business.getDraft().categoryId));
  const categoryPath = useCategoryPath(category?.id ?? null);

  /** A null `parent` offers the top level. */
  async function chooseChildCategory(parent: Category | null): Promise<Category | undefined> {
    const children = listChildCategories(categories.getCategories(), parent?.id ?? null);
    const categoryId = await dialogs.showChoiceSheet({
      title: parent ? getCategoryName(parent, language) : t('businessForm.categoryLabel'),
      choices: children.map((child) => ({
        value: child.id,
        label: getCategoryName(child, language),
        icon: getCategoryIcon(child),
      })),
      selectedValue: (parent ? category?.id : category?.parentId) ?? '',
    });
    return categories.getCategory(categoryId);
  }

  const chooseAction = useAction(async () => {
    const parent = await chooseChildCategory(null);
    const subcategory = parent && (await chooseChildCategory(parent));
    if (subcategory) business.editDraft({ categoryId: subcategory.id });
  });

  return (
    <PickerField
      label={t('businessForm.categoryLabel')}
      icon={category ? getCategoryIcon(category) : 'shape-outline'}
      value={categoryPath}
      placeholder={t('businessForm.categoryPlaceholder')}
      error={isInvalid ? t('businessForm.categoryRequired') : null}
      onPress={chooseAction.run}
    />
  );
}
