import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { type DeviceToken, deviceTokenSchema } from '@domain/notification';
import { type DocumentReference, FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { computeSha256 } from '../shared/hash';

export const MAX_TOKENS_PER_USER = 10;

/** The id derives from the token alone, so a token belongs to one account at a time. */
function getTokenRef(firestore: Firestore, token: string): DocumentReference {
  return firestore.doc(`deviceTokens/${computeSha256(token)}`);
}

/** Returns the most recently registered token first. */
export async function listDeviceTokens(
  firestore: Firestore,
  userId: string,
): Promise<DeviceToken[]> {
  const snapshot = await firestore
    .collection('deviceTokens')
    .where('userId', '==', userId)
    .orderBy('registeredAt', 'desc')
    .get();
  return snapshot.docs.map((document) => deviceTokenSchema.parse(document.data()));
}

export async function removeDeviceTokens(
  firestore: Firestore,
  deviceTokens: Pick<DeviceToken, 'token'>[],
): Promise<void> {
  await Promise.all(deviceTokens.map(({ token }) => getTokenRef(firestore, token).delete()));
}

export async function removeUserDeviceTokens(firestore: Firestore, userId: string): Promise<void> {
  await removeDeviceTokens(firestore, await listDeviceTokens(firestore, userId));
}

export async function registerDeviceToken(
  { firestore }: BackendContext,
  { token, platform }: ParsedCallableInput<'registerDeviceToken'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'registerDeviceToken'>> {
  const registeredAt = FieldValue.serverTimestamp();
  await getTokenRef(firestore, token).set({ userId, token, platform, registeredAt });
  const deviceTokens = await listDeviceTokens(firestore, userId);
  await removeDeviceTokens(firestore, deviceTokens.slice(MAX_TOKENS_PER_USER));
  return {};
}

/** The token is its own credential, because a device that signed out offline has no ID token. */
export async function unregisterDeviceToken(
  { firestore }: BackendContext,
  input: ParsedCallableInput<'unregisterDeviceToken'>,
): Promise<CallableOutput<'unregisterDeviceToken'>> {
  await removeDeviceTokens(firestore, [input]);
  return {};
}
