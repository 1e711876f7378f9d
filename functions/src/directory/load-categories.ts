import { BUNDLED_CATEGORIES, categorySchema } from '@domain/category';
import type { Firestore } from 'firebase-admin/firestore';

/**
 * Writes the bundled catalog to `categories` and returns the number of documents. It deletes
 * nothing, because a published listing may refer to a category that the catalog no longer has.
 */
export async function loadCategories(firestore: Firestore): Promise<number> {
  const batch = firestore.batch();
  for (const category of BUNDLED_CATEGORIES) {
    batch.set(firestore.doc(`categories/${category.id}`), categorySchema.parse(category));
  }
  return (await batch.commit()).length;
}
