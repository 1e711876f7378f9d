import { type Category, categorySchema } from '@domain/category';
import { collection, type Firestore } from 'firebase/firestore';

import type { CrashReporter } from '@/platform/crash-reporter/crash-reporter';

import { fetchDocuments, parseDocuments } from '../backend/firestore.api';

export interface CategoriesApi {
  fetchCategories: () => Promise<Category[]>;
}

export function createCategoriesApi(
  firestore: Firestore,
  crashReporter: CrashReporter,
): CategoriesApi {
  return {
    async fetchCategories() {
      const documents = await fetchDocuments(collection(firestore, 'categories'));
      return parseDocuments(documents, categorySchema, crashReporter);
    },
  };
}
