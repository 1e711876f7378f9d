import { promotionSchema } from '@domain/promotion';
import { offeringSchema } from '@domain/provider';
import {
  type OwnedProfile,
  type ProviderDraft,
  providerDraftSchema,
  providerStatusSchema,
} from '@domain/provider-draft';
import { timestampSchema } from '@domain/schemas';
import { differenceBy } from 'es-toolkit/array';
import {
  collection,
  doc,
  type Firestore,
  getDocFromServer,
  orderBy,
  query,
  serverTimestamp,
} from 'firebase/firestore';

import type { CrashReporter } from '@/platform/crash-reporter/crash-reporter';

import {
  awaitRequest,
  commitWrites,
  fetchDocuments,
  parseDocuments,
} from '../backend/firestore.api';

const providerDocumentSchema = providerDraftSchema
  .omit({ offerings: true, promotions: true })
  .extend({
    status: providerStatusSchema,
    updatedAt: timestampSchema,
    publishedAt: timestampSchema.default(0),
  });

export interface BusinessApi {
  /** Resolves to null if `ownerId` has no profile. */
  fetchProfile: (ownerId: string) => Promise<OwnedProfile | null>;
  /** Replaces `storedDraft` with `draft` atomically. A null `storedDraft` creates the profile. */
  saveDraft: (
    ownerId: string,
    draft: ProviderDraft,
    storedDraft: ProviderDraft | null,
  ) => Promise<void>;
}

export function createBusinessApi(firestore: Firestore, crashReporter: CrashReporter): BusinessApi {
  return {
    async fetchProfile(ownerId) {
      const providerRef = doc(firestore, 'providers', ownerId);
      const snapshot = await awaitRequest(getDocFromServer(providerRef));
      if (!snapshot.exists()) return null;

      const { status, updatedAt, publishedAt, ...fields } = providerDocumentSchema.parse(
        snapshot.data(),
      );
      const [offerings, promotions] = await Promise.all([
        fetchDocuments(query(collection(providerRef, 'offerings'), orderBy('sortOrder'))),
        fetchDocuments(query(collection(providerRef, 'promotions'), orderBy('endsOn'))),
      ]);
      return {
        draft: {
          ...fields,
          offerings: parseDocuments(offerings, offeringSchema, crashReporter),
          promotions: parseDocuments(promotions, promotionSchema, crashReporter),
        },
        status,
        hasUnpublishedChanges: status === 'published' && updatedAt > publishedAt,
      };
    },

    saveDraft: (ownerId, draft, storedDraft) =>
      commitWrites(firestore, (writes) => {
        const providerRef = doc(firestore, 'providers', ownerId);
        const { offerings, promotions, ...fields } = draft;
        const document = { ...fields, updatedAt: serverTimestamp() };
        if (storedDraft) writes.update(providerRef, document);
        else writes.set(providerRef, { ...document, ownerId, status: 'draft' });

        offerings.forEach(({ id, ...offering }, sortOrder) =>
          writes.set(doc(providerRef, 'offerings', id), { ...offering, sortOrder }),
        );
        promotions.forEach(({ id, ...promotion }) =>
          writes.set(doc(providerRef, 'promotions', id), promotion),
        );
        for (const collectionId of ['offerings', 'promotions'] as const) {
          const storedItems: { id: string }[] = storedDraft?.[collectionId] ?? [];
          const items: { id: string }[] = draft[collectionId];
          for (const removedItem of differenceBy(storedItems, items, ({ id }) => id)) {
            writes.delete(doc(providerRef, collectionId, removedItem.id));
          }
        }
      }),
  };
}
