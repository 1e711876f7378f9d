import { type CallableName, callables } from '@domain/callables';
import { getConversationId } from '@domain/conversation';
import { getObjectPath, IMAGE_MIME } from '@domain/media';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { isPlainObject, pick } from 'es-toolkit';

import { PETALING_JAYA } from '../../dev/seed/locations';
import { computeSha256 } from '../../functions/src/shared/hash';

export const CALLABLE_NAMES = Object.keys(callables) as CallableName[];
export const NOW_MS = Date.UTC(2027, 0, 1);

/** The keys are the ids of the users. "other" has no relation to the first two. */
export const PHONES = { customer: '+60122000001', provider: '+60122000002', other: '+60122000003' };

/** The fixture has a call, a visit and an upload with this id. */
export const STORED_ID = '11111111-1111-4111-8111-111111111111';
const NEW_ID = '22222222-2222-4222-8222-222222222222';
const CONVERSATION_ID = getConversationId('customer', 'provider', 'provider');
const REVIEW_ID = computeSha256('provider_customer');
const OBJECT_PATH = getObjectPath('message', 'customer', STORED_ID);

/** The ids of documents to which only "customer" and "provider" have access. */
export const PRIVATE_IDS = [STORED_ID, CONVERSATION_ID, REVIEW_ID];

/** A callable's input takes each of its fields from here, so only a new field needs an entry. */
export const FIELD_VALUES = {
  answerId: NEW_ID,
  attachmentId: NEW_ID,
  attemptId: NEW_ID,
  callId: STORED_ID,
  categoryId: 'plumbing',
  center: PETALING_JAYA,
  change: { action: 'cancel' },
  code: '481907',
  content: { stars: 4, comment: 'Good work.' },
  conversationId: CONVERSATION_ID,
  details: {
    job: 'Fix the tap',
    timeWindow: { startMs: NOW_MS + DAY_MS, endMs: NOW_MS + DAY_MS + HOUR_MS },
    address: '12 Jalan SS 2/24',
    point: PETALING_JAYA,
    priceText: '',
  },
  durationSeconds: 0,
  expectedVersion: 1,
  kind: 'image',
  language: 'en',
  mime: IMAGE_MIME,
  objectPath: OBJECT_PATH,
  objectPaths: [OBJECT_PATH],
  origin: PETALING_JAYA,
  peerId: 'provider',
  phone: PHONES.customer,
  phoneHashes: [computeSha256(PHONES.provider)],
  platform: 'ios',
  providerId: 'provider',
  purpose: 'message',
  radiusKm: 5,
  reason: 'declined',
  reply: 'Thank you.',
  reviewId: REVIEW_ID,
  sizeBytes: 100,
  target: { kind: 'user', userId: 'provider', conversationId: CONVERSATION_ID },
  text: 'plumbing',
  thumbnailSizeBytes: 100,
  timeZone: 'Asia/Kuala_Lumpur',
  token: 'device-token',
  visitId: STORED_ID,
};

const FIELD_OVERRIDES = {
  listReviews: { cursor: { id: computeSha256('review'), updatedAtMs: NOW_MS } },
  openConversation: { providerId: null },
  reportAbuse: { reason: 'spam' },
  requestCode: { phone: PHONES.provider },
  requestVisit: { visitId: NEW_ID },
  searchProviders: { cursor: { distanceKm: 0, id: 'a' } },
  startCall: { callId: NEW_ID },
};

const PROVIDER_CALLABLES = [
  'deleteProvider',
  'publishProvider',
  'replyToReview',
  'unpublishProvider',
];

export interface CallableRequest {
  /** Null for a request without an ID token. */
  userId: string | null;
  input: unknown;
}

/** Returns a request that succeeds on the data of `createCallableFixture`. */
export function createValidRequest(name: CallableName): CallableRequest {
  const fields = Object.keys(callables[name].input.shape);
  return {
    userId: PROVIDER_CALLABLES.includes(name) ? 'provider' : 'customer',
    input: { ...pick(FIELD_VALUES, fields), ...FIELD_OVERRIDES[name] },
  };
}

/** Lists the copies of `value` in which one value, at any depth, is replaced. */
export function listVariants(value: unknown, listReplacements: (value: unknown) => unknown[]) {
  const entries = Array.isArray(value) || isPlainObject(value) ? Object.entries(value) : [];
  const nestedVariants = entries.flatMap(([key, child]) =>
    listVariants(child, listReplacements).map((variant) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: variant }),
    ),
  );
  return [...listReplacements(value), ...nestedVariants];
}
