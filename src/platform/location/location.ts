import type { Coordinates } from '@domain/geo';

export interface LocationService {
  /** Never shows a prompt. */
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if the system still allows one. Resolves to true if granted. */
  requestPermission: () => Promise<boolean>;
  /** May never settle, for example indoors. With `canPrompt`, Android offers to turn location on. */
  getCurrentPosition: (options: { canPrompt: boolean }) => Promise<Coordinates>;
  getLastKnownPosition: () => Promise<Coordinates | null>;
}
