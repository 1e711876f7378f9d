import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export const CALL_PATH = '/call';

export function openCallScreen(): void {
  Keyboard.dismiss();
  router.navigate(CALL_PATH, { dangerouslySingular: true });
}
