import { getCalendarDate } from '@domain/promotion';
import type { Offering } from '@domain/provider';
import { DAY_MS } from '@domain/time';

import type { AuthenticatedUser } from '../../functions/src/shared/callable';
import type { BackendContext } from '../../functions/src/shared/context';
import { renderCover } from './cover-art/render-cover';
import jakartaProviders from './data/jakarta-providers.json';
import petalingJayaProviders from './data/petaling-jaya-providers.json';
import { createPublishedProvider, createUser, type ProviderSeed, type UserSeed } from './factories';
import { AREAS } from './locations';
import { createVerifiedUpload } from './media-factories';
import { PEOPLE } from './people';
import type { ProviderRecord } from './provider-record';
import { createSampleReviews } from './seed-reviews';

const CITIES = [
  { records: petalingJayaProviders, timeZone: 'Asia/Kuala_Lumpur', phonePrefix: '+601955501' },
  { records: jakartaProviders, timeZone: 'Asia/Jakarta', phonePrefix: '+62813555501' },
];

const REVIEW_COUNTS = [6, 3, 1, 0, 2];

/** About 300 m. It separates the providers of one area. */
const JITTER_DEGREES = 0.0027;

export async function seedProviders(context: BackendContext): Promise<void> {
  const people: Record<string, UserSeed> = PEOPLE;
  for (const { records, timeZone, phonePrefix } of CITIES) {
    for (const [index, record] of (records as ProviderRecord[]).entries()) {
      const phone = phonePrefix + String(index).padStart(2, '0');
      const owner = await createUser(
        context,
        people[record.owner] ?? { displayName: record.owner, phone },
      );
      // The providers in the sample chats have a gallery, and the others only a cover.
      const sceneIndexes = record.owner in people ? [index, index + 1, index + 2] : [index];
      const photoPaths = await uploadPhotos(context, owner, record.categoryId, sceneIndexes);
      const seed = { ...toProviderSeed(record, index, timeZone), photoPaths };
      await createPublishedProvider(context, owner, seed, timeZone);
      await createSampleReviews(context, owner.userId, REVIEW_COUNTS[index % REVIEW_COUNTS.length]);
    }
  }
}

function uploadPhotos(
  context: BackendContext,
  owner: AuthenticatedUser,
  categoryId: string,
  sceneIndexes: number[],
): Promise<string[]> {
  return Promise.all(
    sceneIndexes.map((sceneIndex) =>
      createVerifiedUpload(context, owner, {
        purpose: 'provider-photo',
        ...renderCover(categoryId, sceneIndex),
      }),
    ),
  );
}

function toProviderSeed(record: ProviderRecord, index: number, timeZone: string): ProviderSeed {
  const { name, categoryId, area, radiusKm, hours, description, promotion } = record;
  const getDate = (dayOffset: number): string =>
    getCalendarDate(new Date(Date.now() + dayOffset * DAY_MS), timeZone);
  return {
    name,
    categoryId,
    description,
    radiusKm,
    hours,
    areaLabel: area,
    lat: AREAS[area].lat + Math.sin(index * 2.4) * JITTER_DEGREES,
    lng: AREAS[area].lng + Math.sin(index * 1.7) * JITTER_DEGREES,
    offerings: [
      ...toOfferings('service', record.services),
      ...toOfferings('product', record.products),
    ],
    promotions: promotion && [
      { title: promotion[0], detail: promotion[1], startsOn: getDate(-7), endsOn: getDate(23) },
    ],
  };
}

function toOfferings(
  kind: Offering['kind'],
  records: ProviderRecord['services'] = [],
): Omit<Offering, 'id'>[] {
  return records.map(([title, priceText, detail]) => ({ kind, title, priceText, detail }));
}
