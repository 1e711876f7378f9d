import { Appearance } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

import type { AppearanceMode, AppearanceService } from './appearance';

/** Unistyles reads the system's color scheme, so an override through Appearance does not reach it. */
export function applyTheme(mode: AppearanceMode): void {
  // setTheme throws while adaptive themes are enabled.
  UnistylesRuntime.setAdaptiveThemes(mode === 'system');
  if (mode !== 'system') UnistylesRuntime.setTheme(mode);
}

export const appearance: AppearanceService = {
  applyMode(mode) {
    // This styles the native views: the keyboard, the pickers and the share sheet.
    Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
    applyTheme(mode);
  },
};
