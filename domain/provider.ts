import { z } from 'zod';

import { categoryIdSchema } from './category';
import { type Coordinates, coordinatesSchema } from './geo';
import { promotionSchema, timeZoneSchema } from './promotion';
import { emptyObjectSchema, singleLineSchema } from './schemas';
import { normalizeTypedText } from './text';

export const PROVIDER_LIMITS = {
  minNameLength: 2,
  maxNameLength: 60,
  minDescriptionLength: 20,
  maxDescriptionLength: 1000,
  maxAreaLabelLength: 60,
  maxHoursLength: 120,
  minRadiusKm: 1,
  maxRadiusKm: 50,
  maxPhotoCount: 10,
  maxOfferingCount: 30,
  maxOfferingTitleLength: 60,
  maxOfferingPriceLength: 30,
  maxOfferingDetailLength: 300,
  maxPromotionCount: 10,
} as const;

export const offeringSchema = z.object({
  id: z.string(),
  kind: z.enum(['product', 'service']),
  title: singleLineSchema.min(1).max(PROVIDER_LIMITS.maxOfferingTitleLength),
  priceText: singleLineSchema
    .max(PROVIDER_LIMITS.maxOfferingPriceLength)
    .nullable()
    .overwrite((priceText) => priceText || null),
  detail: z.string().trim().max(PROVIDER_LIMITS.maxOfferingDetailLength),
});
export type Offering = z.infer<typeof offeringSchema>;

/** The conditions that an owner's working copy must meet to be published. */
export const publishableProviderSchema = z.object({
  name: singleLineSchema
    .overwrite((name) => (normalizeTypedText(name).trim() === '' ? '' : name))
    .min(PROVIDER_LIMITS.minNameLength)
    .max(PROVIDER_LIMITS.maxNameLength),
  categoryId: categoryIdSchema,
  ...coordinatesSchema.shape,
  /** If true, the listing holds the result of `getPublicCoordinates` and not the owner's pin. */
  isLocationApproximate: z.boolean().default(false),
  areaLabel: singleLineSchema.min(1).max(PROVIDER_LIMITS.maxAreaLabelLength),
  description: z
    .string()
    .trim()
    .min(PROVIDER_LIMITS.minDescriptionLength)
    .max(PROVIDER_LIMITS.maxDescriptionLength),
  radiusKm: z.number().int().min(PROVIDER_LIMITS.minRadiusKm).max(PROVIDER_LIMITS.maxRadiusKm),
  hours: z.string().trim().max(PROVIDER_LIMITS.maxHoursLength),
  /** The first photo is the cover. */
  photoPaths: z.array(z.string()).max(PROVIDER_LIMITS.maxPhotoCount),
  offerings: z.array(offeringSchema).max(PROVIDER_LIMITS.maxOfferingCount),
  promotions: z.array(promotionSchema).max(PROVIDER_LIMITS.maxPromotionCount),
});
export type PublishableProvider = z.infer<typeof publishableProviderSchema>;

/** A cell is 0.01° wide, which is at most 1.1 km. */
const GRID_CELLS_PER_DEGREE = 100;

/** Half the diagonal of the largest grid cell, rounded up. */
export const MAX_APPROXIMATION_ERROR_KM = 0.8;

function snapToCellCenter(degrees: number, maxDegrees: number): number {
  const lastCellIndex = maxDegrees * GRID_CELLS_PER_DEGREE - 1;
  const cellIndex = Math.min(Math.floor(degrees * GRID_CELLS_PER_DEGREE), lastCellIndex);
  return (cellIndex + 0.5) / GRID_CELLS_PER_DEGREE;
}

/**
 * Returns the point that other users see. An approximate location is the center of a cell in a
 * fixed grid, because random offsets from repeated publications would average to the exact point.
 */
export function getPublicCoordinates({
  lat,
  lng,
  isLocationApproximate,
}: Coordinates & { isLocationApproximate: boolean }): Coordinates {
  if (!isLocationApproximate) return { lat, lng };
  return { lat: snapToCellCenter(lat, 90), lng: snapToCellCenter(lng, 180) };
}

export const providerCallables = {
  publishProvider: {
    input: z.strictObject({ timeZone: timeZoneSchema }),
    output: emptyObjectSchema,
  },
  unpublishProvider: { input: emptyObjectSchema, output: emptyObjectSchema },
  deleteProvider: { input: emptyObjectSchema, output: emptyObjectSchema },
};
