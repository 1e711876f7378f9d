import type { ReviewContent, ReviewPage, Stars } from '@domain/review';
import { observable, ObservableHint } from '@legendapp/state';
import { unionBy } from 'es-toolkit/array';

import type { SessionScope } from '@/lib/session/session-scope';

import type { DirectoryStore } from '../directory/directory.store';
import { createPersistedObservable } from '../shared/persisted-observable';

export interface ReviewsStore {
  /** Returns the loaded pages as one. It is observable. */
  getReviews: (providerId: string) => ReviewPage | undefined;
  /** Replaces the loaded reviews with the first page. */
  loadReviews: (providerId: string) => Promise<void>;
  loadNextPage: (providerId: string) => Promise<void>;
  /** Returns the user's own rating as this device last saw it. It is observable. */
  getOwnStars: (providerId: string) => Stars | null;
  fetchOwnReview: (providerId: string) => Promise<ReviewContent | null>;
  saveReview: (providerId: string, content: ReviewContent) => Promise<void>;
  deleteReview: (providerId: string) => Promise<void>;
  /** Replies to a review of the user's own business. An empty `reply` removes the reply. */
  saveReply: (reviewId: string, reply: string) => Promise<void>;
}

export function createReviewsStore(
  { userId, backend, userStorage }: SessionScope,
  directory: DirectoryStore,
): ReviewsStore {
  const pages$ = observable(new Map<string, object>());
  const ownStars$ = createPersistedObservable<Record<string, Stars | null>>(
    userStorage,
    'ownReviewStars',
    {},
  );

  function getReviews(providerId: string): ReviewPage | undefined {
    return pages$.get(providerId).get() as ReviewPage | undefined;
  }

  function storeReviews(providerId: string, page: ReviewPage): void {
    pages$.set(providerId, ObservableHint.opaque(page));
  }

  function storeOwnStars(providerId: string, stars: Stars | null): void {
    ownStars$.set({ ...ownStars$.peek(), [providerId]: stars });
  }

  async function loadReviews(providerId: string): Promise<void> {
    storeReviews(providerId, await backend.callFunction('listReviews', { providerId }));
  }

  async function loadNextPage(providerId: string): Promise<void> {
    const cursor = getReviews(providerId)?.nextCursor;
    if (!cursor) return;
    const nextPage = await backend.callFunction('listReviews', { providerId, cursor });
    const loadedPage = getReviews(providerId);
    // A reload during the request has replaced the page that this one follows.
    if (loadedPage?.nextCursor?.id !== cursor.id) return;
    const reviews = unionBy(loadedPage.reviews, nextPage.reviews, ({ id }) => id);
    storeReviews(providerId, { ...nextPage, reviews });
  }

  /** The change is already saved, so a failed reload only leaves the earlier totals on screen. */
  function handleOwnReviewChange(providerId: string, stars: Stars | null): void {
    storeOwnStars(providerId, stars);
    void Promise.allSettled([loadReviews(providerId), directory.refreshResults()]);
  }

  return {
    getReviews,
    loadReviews,
    loadNextPage,
    getOwnStars: (providerId) => ownStars$.get()[providerId] ?? null,
    async fetchOwnReview(providerId) {
      const { content } = await backend.callFunction('getOwnReview', { providerId });
      storeOwnStars(providerId, content?.stars ?? null);
      return content;
    },
    async saveReview(providerId, content) {
      await backend.callFunction('saveReview', { providerId, content });
      handleOwnReviewChange(providerId, content.stars);
    },
    async deleteReview(providerId) {
      await backend.callFunction('deleteReview', { providerId });
      handleOwnReviewChange(providerId, null);
    },
    async saveReply(reviewId, reply) {
      await backend.callFunction('replyToReview', { reviewId, reply });
      const page = getReviews(userId);
      if (!page) return;
      const reviews = page.reviews.map((review) =>
        review.id === reviewId ? { ...review, reply } : review,
      );
      storeReviews(userId, { ...page, reviews });
    },
  };
}
