import { z } from 'zod';

import { categoryIdSchema } from './category';
import { coordinatesSchema } from './geo';
import { promotionSchema, timeZoneSchema } from './promotion';
import { emptyObjectSchema } from './schemas';
import { collapseWhitespace } from './text';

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

const singleLineSchema = z.string().overwrite(collapseWhitespace);

export const offeringSchema = z.object({
  id: z.string(),
  kind: z.enum(['product', 'service']),
  title: singleLineSchema.min(1).max(PROVIDER_LIMITS.maxOfferingTitleLength),
  priceText: singleLineSchema.max(PROVIDER_LIMITS.maxOfferingPriceLength).nullable(),
  detail: z.string().trim().max(PROVIDER_LIMITS.maxOfferingDetailLength),
});
export type Offering = z.infer<typeof offeringSchema>;

/** The conditions that an owner's working copy must meet to be published. */
export const publishableProviderSchema = z.object({
  name: singleLineSchema.min(PROVIDER_LIMITS.minNameLength).max(PROVIDER_LIMITS.maxNameLength),
  categoryId: categoryIdSchema,
  ...coordinatesSchema.shape,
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

export const providerCallables = {
  publishProvider: {
    input: z.strictObject({ timeZone: timeZoneSchema }),
    output: emptyObjectSchema,
  },
};
