import { MINUTE_MS } from '@domain/time';

import type { BackendContext } from '../../functions/src/shared/context';
import chats from './data/chats.json';
import { createConversation, createUser } from './factories';
import { PEOPLE, type PersonKey } from './people';

interface ChatRecord {
  user: PersonKey;
  peer: PersonKey;
  isEnquiry: boolean;
  unreadCount: number;
  messages: [ageInMinutes: number, sender: PersonKey, body: string][];
}

export async function seedChats(context: BackendContext): Promise<void> {
  const nowMs = context.getNowMs();
  for (const record of chats as ChatRecord[]) {
    const user = await createUser(context, PEOPLE[record.user]);
    const peer = await createUser(context, PEOPLE[record.peer]);
    const messages = record.messages.map(([ageInMinutes, sender, body]) => ({
      sender: sender === record.user ? user : peer,
      body,
      createdAtMs: nowMs - ageInMinutes * MINUTE_MS,
    }));
    await createConversation(context, { ...record, user, peer, messages });
  }
}
