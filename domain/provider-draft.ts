import { z } from 'zod';

import { PROVIDER_LIMITS, publishableProviderSchema } from './provider';
import { singleLineSchema } from './schemas';

const DEFAULT_SERVICE_RADIUS_KM = 10;

const { categoryId, lat, lng } = publishableProviderSchema.shape;

/** The owner's working copy. It has the upper limits of a listing, and no required field. */
export const providerDraftSchema = publishableProviderSchema.extend({
  name: singleLineSchema.max(PROVIDER_LIMITS.maxNameLength),
  categoryId: categoryId.nullable(),
  lat: lat.nullable(),
  lng: lng.nullable(),
  areaLabel: singleLineSchema.max(PROVIDER_LIMITS.maxAreaLabelLength),
  description: z.string().trim().max(PROVIDER_LIMITS.maxDescriptionLength),
});
export type ProviderDraft = z.infer<typeof providerDraftSchema>;

export const providerStatusSchema = z.enum(['draft', 'published', 'unpublished']);
export type ProviderStatus = z.infer<typeof providerStatusSchema>;

/** `providers/{ownerId}` with its offerings and promotions. */
export interface OwnedProfile {
  draft: ProviderDraft;
  status: ProviderStatus;
  /** True if the profile is published and `draft` was saved after its listing was written. */
  hasUnpublishedChanges: boolean;
}

export function createEmptyDraft(): ProviderDraft {
  return {
    name: '',
    categoryId: null,
    lat: null,
    lng: null,
    isLocationApproximate: false,
    areaLabel: '',
    description: '',
    radiusKm: DEFAULT_SERVICE_RADIUS_KM,
    hours: '',
    photoPaths: [],
    offerings: [],
    promotions: [],
  };
}

/** The editor's fields that can be invalid, in display order, with the draft keys of each. */
const DRAFT_FIELDS = [
  { field: 'photos', keys: ['photoPaths'] },
  { field: 'name', keys: ['name'] },
  { field: 'category', keys: ['categoryId'] },
  { field: 'location', keys: ['lat', 'lng', 'areaLabel'] },
  { field: 'description', keys: ['description'] },
  { field: 'hours', keys: ['hours'] },
  { field: 'offerings', keys: ['offerings'] },
  { field: 'promotions', keys: ['promotions'] },
] as const;
export type DraftField = (typeof DRAFT_FIELDS)[number]['field'];

export interface DraftIssue {
  field: DraftField;
  kind: 'missing' | 'invalid';
}

export type DraftOperation = 'save' | 'publish';

/** Maps draft keys, such as the `invalidFields` of a server error, to fields in display order. */
export function toDraftFields(draftKeys: string[]): DraftField[] {
  return DRAFT_FIELDS.filter(({ keys }) => keys.some((key) => draftKeys.includes(key))).map(
    ({ field }) => field,
  );
}

function listRejectedFields(schema: z.ZodType, draft: ProviderDraft): DraftField[] {
  const issues = schema.safeParse(draft).error?.issues ?? [];
  return toDraftFields(issues.map(({ path }) => String(path[0])));
}

/** Lists the fields that prevent `operation`, in display order. */
export function validateDraft(draft: ProviderDraft, operation: DraftOperation): DraftIssue[] {
  const invalidFields = listRejectedFields(providerDraftSchema, draft);
  const rejectedFields =
    operation === 'publish' ? listRejectedFields(publishableProviderSchema, draft) : invalidFields;
  return rejectedFields.map((field) => ({
    field,
    kind: invalidFields.includes(field) ? 'invalid' : 'missing',
  }));
}
