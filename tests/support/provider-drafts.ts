import type { Promotion } from '@domain/promotion';
import type { Offering } from '@domain/provider';
import { type ProviderDraft, providerDraftSchema } from '@domain/provider-draft';

import { createListing } from './listings';

export function createCompleteDraft(fields: Partial<ProviderDraft> = {}): ProviderDraft {
  return { ...providerDraftSchema.parse(createListing()), ...fields };
}

export function createOffering(fields: Partial<Offering> = {}): Offering {
  return {
    id: 'offering-1',
    kind: 'service',
    title: 'Leak repair',
    priceText: null,
    detail: '',
    ...fields,
  };
}

/** The default dates make the promotion active. */
export function createPromotion(fields: Partial<Promotion> = {}): Promotion {
  return {
    id: 'promotion-1',
    title: '15% off repairs',
    detail: '',
    startsOn: '2020-01-01',
    endsOn: '2099-12-31',
    ...fields,
  };
}
