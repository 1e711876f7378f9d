import { router } from 'expo-router';

/** A screen that was opened from a link may have no previous screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
