import { defineCallable } from '../shared/callable';
import type { BackendContext, FunctionGroup } from '../shared/context';
import { getProvider } from './get-provider';
import { searchProviders } from './search-providers';

export function createDirectoryFunctions(context: BackendContext): FunctionGroup {
  return {
    ...defineCallable(context, { name: 'searchProviders', handler: searchProviders }),
    ...defineCallable(context, { name: 'getProvider', handler: getProvider }),
  };
}
