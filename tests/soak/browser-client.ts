import { createFakeDatabaseFiles } from '@tests/support/fake-device/database-files';
import { launchChatClient } from '@tests/support/launch-chat-client';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { createBackend } from '@/lib/backend/backend';

import { DEV_APP_CONFIG } from '../../dev/app-config';
import { LOOPBACK_HOST, PORTS } from '../../dev/endpoints';

interface ClientOptions {
  projectId: string;
  userId: string;
  customToken: string;
  firestorePort: number;
}

const subscribeToNothing = () => () => {};

/** Runs the app's chat client and the Firebase SDK in a page, without screens. */
async function startClient({ projectId, userId, customToken, firestorePort }: ClientOptions) {
  const recordedErrors: string[] = [];
  const device = {
    // `connectivity` reports no outage, so each cut connection costs a send attempt.
    connectivity: { isOnline: () => true, subscribe: subscribeToNothing },
    lifecycle: { isForeground: () => true, subscribe: subscribeToNothing },
    crashReporter: { recordError: (error: unknown) => void recordedErrors.push(String(error)) },
    cryptography: { createUuid: () => crypto.randomUUID() },
    databaseFiles: createFakeDatabaseFiles(),
  };

  const app = initializeApp({ ...DEV_APP_CONFIG.firebase, projectId });
  const firebase = { auth: initializeAuth(app), firestore: getFirestore(app) };
  connectAuthEmulator(firebase.auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`);
  connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, firestorePort);
  const backend = createBackend(firebase, device.crashReporter);
  await backend.auth.signIn(customToken);

  let client = await launchChatClient(userId, device, backend);
  await client.chat.waitUntilCurrent();

  return {
    recordedErrors,
    listThread: (conversationId: string) => client.listThread(conversationId),
    hasConversation: async (conversationId: string) =>
      (await client.chat.conversations.getConversations([conversationId])).length > 0,
    async restart() {
      await client.stop();
      client = await launchChatClient(userId, device, backend);
    },
    async sendTexts(conversationId: string, bodies: string[]) {
      for (const body of bodies) {
        await client.chat.outbox.enqueueMessage(conversationId, { kind: 'text', body });
      }
    },
    /** Does what a user does with a failed message, and returns the bodies of those messages. */
    async retryFailedMessages(conversationId: string) {
      const thread = await client.listThread(conversationId);
      const failedMessages = thread.filter(({ sendState }) => sendState === 'failed');
      for (const message of failedMessages) await client.chat.outbox.retryMessage(message);
      return failedMessages.map(({ content }) => content.body);
    },
  };
}

Object.assign(globalThis, { startClient });
