import { defineCallable } from '../shared/callable';
import type { BackendContext, FunctionGroup } from '../shared/context';
import { matchContacts } from './match-contacts';

export function createContactsFunctions(context: BackendContext): FunctionGroup {
  return defineCallable(context, { name: 'matchContacts', handler: matchContacts });
}
