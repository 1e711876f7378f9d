import type { z } from 'zod';

import { authCallables } from './auth';
import { callCallables } from './call';
import { contactsCallables } from './contacts';
import { conversationCallables } from './conversation';
import { directoryCallables } from './directory';
import { mediaCallables } from './media';
import { notificationCallables } from './notification';
import { providerCallables } from './provider';
import { reviewCallables } from './review';
import { safetyCallables } from './safety';
import { savedProviderCallables } from './saved-providers';
import { accountCallables } from './user';
import { visitCallables } from './visit';

/** The contract of every callable function, by its deployed name. */
export const callables = {
  ...accountCallables,
  ...authCallables,
  ...callCallables,
  ...contactsCallables,
  ...conversationCallables,
  ...directoryCallables,
  ...notificationCallables,
  ...mediaCallables,
  ...providerCallables,
  ...reviewCallables,
  ...safetyCallables,
  ...savedProviderCallables,
  ...visitCallables,
};

type Callables = typeof callables;
export type CallableName = keyof Callables;

/** The value that a client sends. */
export type CallableInput<Name extends CallableName> = z.input<Callables[Name]['input']>;
/** The value that a handler receives, with defaults applied. */
export type ParsedCallableInput<Name extends CallableName> = z.output<Callables[Name]['input']>;
export type CallableOutput<Name extends CallableName> = z.output<Callables[Name]['output']>;
