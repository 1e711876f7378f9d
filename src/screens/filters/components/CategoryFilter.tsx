import { getCategoryName, listChildCategories } from '@domain/category';
import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BusinessTile } from '@/components/avatars/BusinessTile';
import { getCategoryIcon } from '@/components/avatars/CategoryGradient';
import { CategoryChipRow } from '@/components/directory/CategoryChipRow';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SCREEN_MARGIN, SHORT_WINDOW_HEIGHT } from '@/constants/layout';
import { MAX_COMPACT_TEXT_SCALE } from '@/constants/typography';
import { useLanguage } from '@/i18n/useLanguage';
import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';
import { useSession } from '@/state/session/session.context';

/** Not a valid category id. */
const ALL_CATEGORIES = '*';

interface CategoryFilterProps {
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

/** A field that opens the list of categories, above the chosen category's sub-categories. */
export function CategoryFilter({ categoryId, onChange }: CategoryFilterProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // On a short screen, wrapped chips would push the other filters below the viewport.
  const shouldWrapChips = useWindowDimensions().height > SHORT_WINDOW_HEIGHT;
  const { dialogs } = useApplication();
  const { getCategories, getCategory } = useSession().categories;
  const catalog = useValue(getCategories);
  const parent = useValue(() => getCategory(getCategory(categoryId)?.parentId ?? categoryId));
  const parentName = parent ? getCategoryName(parent, language) : t('directory.allCategories');

  const chooseCategory = useAction(async () => {
    const selectedValue = parent?.id ?? ALL_CATEGORIES;
    const choice = await dialogs.showChoiceSheet({
      title: t('directory.category'),
      choices: [
        { value: ALL_CATEGORIES, label: t('directory.allCategories'), icon: 'view-grid-outline' },
        ...listChildCategories(catalog, null).map((category) => ({
          value: category.id,
          label: getCategoryName(category, language),
          icon: getCategoryIcon(category),
        })),
      ],
      selectedValue,
    });
    if (choice === null || choice === selectedValue) return;
    onChange(choice === ALL_CATEGORIES ? null : choice);
  }).run;

  function renderChip(id: string, label: string): ReactNode {
    const isSelected = id === categoryId;
    return (
      <Chip
        key={id}
        label={label}
        icon={isSelected ? 'check' : undefined}
        isSelected={isSelected}
        onPress={() => onChange(id)}
      />
    );
  }

  return (
    <>
      <Touchable aria-label={parentName} onPress={() => chooseCategory()} style={styles.field}>
        <BusinessTile category={parent} size={36} />
        <AppText maxFontSizeMultiplier={MAX_COMPACT_TEXT_SCALE} style={styles.name}>
          {parentName}
        </AppText>
        <Icon name="chevron-right" />
      </Touchable>
      {parent && !shouldWrapChips && (
        <View style={styles.chipRow}>
          <CategoryChipRow
            key={parent.id}
            label={t('directory.subcategory')}
            categories={listChildCategories(catalog, parent.id)}
            selectedId={categoryId === parent.id ? null : categoryId}
            hasAllChip
            onSelect={(subcategoryId) => onChange(subcategoryId ?? parent.id)}
          />
        </View>
      )}
      {parent && shouldWrapChips && (
        <View role="radiogroup" aria-label={t('directory.subcategory')} style={styles.chips}>
          {renderChip(parent.id, t('common.all'))}
          {listChildCategories(catalog, parent.id).map((subcategory) =>
            renderChip(subcategory.id, getCategoryName(subcategory, language)),
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    alignItems: 'center',
    backgroundColor: theme.colors.surface,
    borderRadius: RADII.field,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  name: { flex: 1 },
  chipRow: { marginHorizontal: -SCREEN_MARGIN },
  chips: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
}));
