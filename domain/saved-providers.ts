import { z } from 'zod';

import { providerSummarySchema } from './directory';
import { emptyObjectSchema, userIdSchema } from './schemas';

export const MAX_SAVED_PROVIDER_COUNT = 100;

const savedProvidersSchema = z.object({
  /** The most recently saved first. */
  providers: z.array(providerSummarySchema),
  /** Saved providers that have no listing that the caller may see. */
  unavailableIds: z.array(userIdSchema),
});
export type SavedProviders = z.infer<typeof savedProvidersSchema>;

export const savedProviderCallables = {
  listSavedProviders: { input: emptyObjectSchema, output: savedProvidersSchema },
};
