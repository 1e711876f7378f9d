import { z } from 'zod';

import categoryData from './data/categories.json';
import type { Language } from './language';

export const categoryIdSchema = z.string().regex(/^[a-z0-9-]{1,40}$/);

export const categorySchema = z.object({
  id: categoryIdSchema,
  /** Null for a top-level category. */
  parentId: categoryIdSchema.nullable(),
  sortOrder: z.number().int(),
  /** A Material Design Icons name. An app that lacks the icon draws a storefront. */
  icon: z.string(),
  hue: z.number().min(0).max(360),
  names: z.object({
    en: z.string(),
    ms: z.string().optional(),
    zh: z.string().optional(),
    id: z.string().optional(),
  }),
  keywords: z.array(z.string()),
});
export type Category = z.infer<typeof categorySchema>;

/** The catalog that `npm run categories:load` writes, and the app's copy until it fetches one. */
export const BUNDLED_CATEGORIES: Category[] = categoryData;

export function getCategoryName(category: Pick<Category, 'names'>, language: Language): string {
  return category.names[language] || category.names.en;
}

/** Lists the categories under `parentId` in display order; null selects the top level. */
export function listChildCategories(categories: Category[], parentId: string | null): Category[] {
  return categories
    .filter((category) => category.parentId === parentId)
    .sort((first, second) => first.sortOrder - second.sortOrder);
}
