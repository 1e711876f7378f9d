import type { AREAS } from './locations';
import type { PersonKey } from './people';

type OfferingRecord = [title: string, priceText: string, detail: string];

/** An entry of the JSON files in data/. Every business is fictional. */
export interface ProviderRecord {
  name: string;
  /** A key of PEOPLE, or the display name of a user who has no chats. */
  owner: PersonKey | (string & {});
  categoryId: string;
  area: keyof typeof AREAS;
  radiusKm: number;
  hours: string;
  description: string;
  services?: OfferingRecord[];
  products?: OfferingRecord[];
  promotion?: [title: string, detail: string];
}
