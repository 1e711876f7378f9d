export type AppearanceMode = 'system' | 'light' | 'dark';

export interface AppearanceService {
  applyMode: (mode: AppearanceMode) => void;
}
