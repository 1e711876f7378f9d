import { type Category, getCategoryName } from '@domain/category';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { useLanguage } from '@/i18n/useLanguage';

import { getCategoryIcon } from '../avatars/CategoryGradient';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

/** The distance from the left edge to the selected chip, which keeps the previous one visible. */
const SCROLL_INSET = 104;

interface CategoryChipRowProps {
  label: string;
  categories: Category[];
  selectedId: string | null;
  hasAllChip?: boolean;
  /** Receives null for "All", and for a press on the selected chip. */
  onSelect: (categoryId: string | null) => void;
}

/** Scrolls to the selected chip, because the filter sheet can select one that is off screen. */
export function CategoryChipRow({
  label,
  categories,
  selectedId,
  hasAllChip = false,
  onSelect,
}: CategoryChipRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const selectedOffset = selectedId === null ? 0 : offsetsById[selectedId];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_INSET, 0) });
  }, [selectedOffset]);

  return (
    <ChipRow ref={scrollRef} label={label}>
      {hasAllChip && (
        <Chip
          label={t('common.all')}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
      )}
      {categories.map((category) => (
        <View
          key={category.id}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsById((offsets) => ({ ...offsets, [category.id]: layout.x }))
          }
        >
          <Chip
            icon={category.parentId === null ? getCategoryIcon(category) : undefined}
            label={getCategoryName(category, language)}
            isSelected={category.id === selectedId}
            onPress={() => onSelect(category.id === selectedId ? null : category.id)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
