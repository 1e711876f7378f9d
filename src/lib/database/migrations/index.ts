import { CREATE_CHAT_TABLES } from './001-chat';
import { CREATE_CONTACTS_TABLE } from './002-contacts';
import { ADD_CHAT_SETTINGS_AND_SEARCH } from './003-chat-list';
import { CREATE_MESSAGE_CHANGE_TABLES } from './004-message-changes';
import { CREATE_VISITS_TABLE } from './005-visits';
import { HANDLE_LATE_MESSAGES } from './006-late-messages';
import { REPLACE_CLEARED_MESSAGE_TRIGGERS } from './007-cleared-messages';

/** A released migration never changes. A schema change is a new entry at the end. */
export const MIGRATIONS: readonly string[] = [
  CREATE_CHAT_TABLES,
  CREATE_CONTACTS_TABLE,
  ADD_CHAT_SETTINGS_AND_SEARCH,
  CREATE_MESSAGE_CHANGE_TABLES,
  CREATE_VISITS_TABLE,
  HANDLE_LATE_MESSAGES,
  REPLACE_CLEARED_MESSAGE_TRIGGERS,
];
