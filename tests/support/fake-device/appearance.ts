import type { AppearanceMode } from '@/platform/appearance/appearance';

export function createFakeAppearance() {
  const appliedModes: AppearanceMode[] = [];
  return { appliedModes, applyMode: (mode: AppearanceMode) => void appliedModes.push(mode) };
}
