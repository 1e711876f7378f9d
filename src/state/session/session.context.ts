import { createContext, use } from 'react';

import type { Session } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (session === null) throw new Error('useSession requires a route inside the (session) group');
  return session;
}
