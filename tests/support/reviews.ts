export function createReview(comment: string) {
  return {
    id: 'a'.repeat(64),
    authorName: 'Farah',
    isOwn: false,
    isEdited: false,
    stars: 4,
    comment,
    reply: '',
    updatedAtMs: 1_000,
  };
}
