import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { navigateBack } from '@/components/layout/navigate-back';
import { playHaptic } from '@/components/ui/haptics';
import { useAction } from '@/screens/shared/useAction';
import { useApplication } from '@/state/application/application.context';

interface DraftItemOptions<Item> {
  items: Item[];
  /** The item to show while `items` has none with its id. Its first text adds it. */
  blankItem: Item;
  textFields: (keyof Item)[];
  schema: z.ZodType<Item>;
  onItemsChange: (items: Item[]) => void;
}

interface DraftItemFlows<Item> {
  item: Item;
  editItem: (edits: Partial<Item>) => void;
  getTextError: (field: keyof Item) => string | null;
  finishEditing: () => void;
  /** Null while the item is not in the draft. */
  removeItem: (() => void) | null;
}

/** Edits an offering or a promotion. Each edit goes to the draft at once, so none can be lost. */
export function useDraftItemFlows<Item extends { id: string; title: string }>({
  items,
  blankItem,
  textFields,
  schema,
  onItemsChange,
}: DraftItemOptions<Item>): DraftItemFlows<Item> {
  const { t } = useTranslation();
  const { dialogs } = useApplication();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const storedItem = items.find(({ id }) => id === blankItem.id);
  const [isNew] = useState(storedItem === undefined);
  const [localItem, setLocalItem] = useState(blankItem);
  const item = storedItem ?? localItem;
  const otherItems = items.filter(({ id }) => id !== item.id);
  const issues = schema.safeParse(item).error?.issues ?? [];

  function editItem(edits: Partial<Item>): void {
    const editedItem = { ...item, ...edits };
    if (!isNew) return onItemsChange(items.map((entry) => (entry === item ? editedItem : entry)));

    // A new item without text stays out of the draft, where it would prevent saving.
    const hasText = textFields.some((field) => Boolean(editedItem[field]));
    setLocalItem(editedItem);
    onItemsChange(hasText ? [...otherItems, editedItem] : otherItems);
  }

  function getTextError(field: keyof Item): string | null {
    const issue = issues.find(({ path }) => path[0] === field);
    if (issue?.code === 'too_big') return t('common.tooLong', { limit: issue.maximum });
    // The title is the only required text.
    return issue && hasSubmitted ? t('businessItems.titleRequired') : null;
  }

  function finishEditing(): void {
    setHasSubmitted(true);
    if (issues.length === 0) navigateBack();
    else playHaptic('error');
  }

  const removeAction = useAction(async () => {
    const isConfirmed = await dialogs.showConfirmation({
      title: t('businessItems.removeItemTitle', {
        title: item.title.trim() || t('businessItems.untitled'),
      }),
      message: t('businessItems.removeItemMessage'),
      confirmLabel: t('businessItems.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    onItemsChange(otherItems);
  });

  return {
    item,
    editItem,
    getTextError,
    finishEditing,
    removeItem: storedItem ? removeAction.run : null,
  };
}
