import type { ReviewContent } from '@domain/review';
import { DAY_MS } from '@domain/time';

import { writeReview } from '../../functions/src/reviews/save-review';
import type { BackendContext } from '../../functions/src/shared/context';
import { createUser } from './factories';

const SAMPLE_REVIEWS: (ReviewContent & { displayName: string })[] = [
  { displayName: 'Farah Nadia', stars: 5, comment: 'On time, and the price was as quoted.' },
  {
    displayName: 'Kumar Raj',
    stars: 4,
    comment: 'Good work. Came a little late but called ahead.',
  },
  { displayName: 'Siti Aminah', stars: 5, comment: 'Kerja kemas dan cepat. Terima kasih!' },
  { displayName: '陈美玲', stars: 5, comment: '服务很好，价格合理，下次还会找他们。' },
  { displayName: 'Rina Wulandari', stars: 3, comment: '' },
  { displayName: 'Jason Tan', stars: 5, comment: 'Replied in minutes and explained everything.' },
];

/** Gives a provider up to six reviews. It skips the visits, which would add chats to the seed. */
export async function createSampleReviews(
  context: BackendContext,
  providerId: string,
  reviewCount = SAMPLE_REVIEWS.length,
): Promise<void> {
  const samples = SAMPLE_REVIEWS.slice(0, reviewCount);
  for (const [index, { displayName, ...content }] of samples.entries()) {
    const author = await createUser(context, { displayName, phone: `+6019555020${index}` });
    const getNowMs = (): number => context.getNowMs() - (index + 1) * 9 * DAY_MS;
    await writeReview({ ...context, getNowMs }, { providerId, content }, author.userId);
  }
}
