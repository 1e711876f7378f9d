import type { AppearanceService } from '@/platform/appearance/appearance';
import { applyTheme } from '@/platform/appearance/appearance.adapter';

/** react-native-web has no Appearance.setColorScheme. */
export const appearance: AppearanceService = {
  applyMode(mode) {
    applyTheme(mode);
    // Unistyles leaves a theme class on the root element, where it overrides the media query.
    if (mode === 'system') document.documentElement.classList.remove('light', 'dark');
  },
};
