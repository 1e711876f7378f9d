import * as Linking from 'expo-linking';

import { useAction } from './useAction';

/** Returns a function that opens `url` outside the app, and shows a toast if no app can. */
export function useOpenUrl(): (url: string) => void {
  return useAction((url: string) => Linking.openURL(url)).run;
}
