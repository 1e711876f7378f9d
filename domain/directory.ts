import { z } from 'zod';

import { categoryIdSchema } from './category';
import { coordinatesSchema } from './geo';
import { MAX_PLACE_QUERY_LENGTH, placeSchema } from './place';
import { publishableProviderSchema } from './provider';
import { EMPTY_RATING, ratingSchema } from './review';
import { userIdSchema } from './schemas';

export const SEARCH_RADII_KM = [1, 5, 10, 25, 50] as const;
export const searchRadiusSchema = z.literal(SEARCH_RADII_KM);
export type SearchRadiusKm = z.infer<typeof searchRadiusSchema>;

export const DEFAULT_SEARCH_RADIUS_KM: SearchRadiusKm = 5;
export const SEARCH_PAGE_SIZE = 20;
export const MAX_SEARCH_TEXT_LENGTH = 60;

/** The pause in typing after which a search is sent. */
export const SEARCH_DEBOUNCE_MS = 300;

/** The public snapshot of a published profile. `id` is the owner's user id. */
export const providerListingSchema = publishableProviderSchema.extend({
  id: userIdSchema,
  timeZone: z.string(),
  rating: ratingSchema.default(EMPTY_RATING),
});
export type ProviderListing = z.infer<typeof providerListingSchema>;

/** The fields of a listing that a result row shows. */
export const providerSummarySchema = providerListingSchema.pick({
  id: true,
  name: true,
  categoryId: true,
  lat: true,
  lng: true,
  areaLabel: true,
  photoPaths: true,
  promotions: true,
  timeZone: true,
  rating: true,
});
export type ProviderSummary = z.infer<typeof providerSummarySchema>;

/** The sort key of the last listing that a page examined. */
const searchCursorSchema = z.strictObject({
  distanceKm: z.number().min(0).max(50),
  id: z.string().max(64),
  /** True while the scan has found no listing with every word, and could search by category. */
  hasNoMatch: z.boolean().optional(),
  /** True if the scan ended without such a listing, and the search is by category instead. */
  isFallback: z.boolean().optional(),
});
export type SearchCursor = z.infer<typeof searchCursorSchema>;

export const directoryCallables = {
  searchProviders: {
    input: z.strictObject({
      center: coordinatesSchema,
      radiusKm: searchRadiusSchema,
      /** A category or a sub-category. */
      categoryId: categoryIdSchema.nullable().default(null),
      text: z.string().max(MAX_SEARCH_TEXT_LENGTH).optional(),
      cursor: searchCursorSchema.nullable().default(null),
    }),
    output: z.object({
      providers: z.array(providerSummarySchema),
      /** A page that reached the scan limit has a cursor although it is short or empty. */
      nextCursor: searchCursorSchema.nullable(),
      /** True if paging stopped at the maximum depth and not at the radius. */
      isTruncated: z.boolean(),
    }),
  },
  getProvider: {
    input: z.strictObject({ providerId: userIdSchema }),
    output: providerListingSchema,
  },
  places: {
    input: z.strictObject({
      /** The start of an area's name, or an address that contains the name. */
      text: z.string().max(MAX_PLACE_QUERY_LENGTH),
      origin: coordinatesSchema.nullable().default(null),
    }),
    output: z.object({ places: z.array(placeSchema) }),
  },
};
