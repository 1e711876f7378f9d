import { MAX_PROMOTION_DETAIL_LENGTH, MAX_PROMOTION_TITLE_LENGTH } from '@domain/promotion';
import { PROVIDER_LIMITS } from '@domain/provider';
import {
  assertFails,
  assertSucceeds,
  getClient,
  getRef,
  NON_OWNERS,
  seedDocuments,
} from '@tests/support/rules';
import { range } from 'es-toolkit';
import {
  deleteDoc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

const PROVIDER = {
  path: 'providers/owner',
  document: {
    ownerId: 'owner',
    status: 'draft',
    name: '',
    categoryId: null,
    description: '',
    lat: null,
    lng: null,
    isLocationApproximate: true,
    areaLabel: '',
    radiusKm: PROVIDER_LIMITS.maxRadiusKm,
    hours: '',
    photoPaths: Array(PROVIDER_LIMITS.maxPhotoCount).fill('photo'),
    updatedAt: serverTimestamp(),
  },
  lengthLimits: {
    name: PROVIDER_LIMITS.maxNameLength,
    description: PROVIDER_LIMITS.maxDescriptionLength,
    areaLabel: PROVIDER_LIMITS.maxAreaLabelLength,
    hours: PROVIDER_LIMITS.maxHoursLength,
  },
  invalidFields: [
    { ownerId: 'stranger' },
    { status: 'published' },
    { isFeatured: true },
    { lat: 91, lng: 0 },
    { lat: 3 },
    { isLocationApproximate: 'yes' },
    { publishedAt: null },
    { radiusKm: PROVIDER_LIMITS.maxRadiusKm + 1 },
    { radiusKm: PROVIDER_LIMITS.minRadiusKm - 1 },
    { photoPaths: Array(PROVIDER_LIMITS.maxPhotoCount + 1).fill('photo') },
  ],
};

const OFFERING = {
  path: 'providers/owner/offerings/first',
  document: { kind: 'service', title: 'Leak repair', priceText: null, detail: '', sortOrder: 0 },
  lengthLimits: {
    title: PROVIDER_LIMITS.maxOfferingTitleLength,
    priceText: PROVIDER_LIMITS.maxOfferingPriceLength,
    detail: PROVIDER_LIMITS.maxOfferingDetailLength,
  },
  invalidFields: [{ kind: 'other' }, { title: '' }, { isFeatured: true }],
};

const PROMOTION = {
  path: 'providers/owner/promotions/first',
  document: { title: '15% off', detail: '', startsOn: '2027-01-10', endsOn: '2027-01-10' },
  lengthLimits: { title: MAX_PROMOTION_TITLE_LENGTH, detail: MAX_PROMOTION_DETAIL_LENGTH },
  invalidFields: [
    { endsOn: '2027-01-09' },
    { endsOn: 'tomorrow' },
    { title: '' },
    { isBoosted: true },
  ],
};

describe.each([PROVIDER, OFFERING, PROMOTION])(
  '$path',
  ({ path, document, lengthLimits, invalidFields }) => {
    const createDocument = (fields = {}, role = 'owner') =>
      setDoc(getRef(role, path), { ...document, ...fields });

    test('allows the owner to create', () => assertSucceeds(createDocument()));

    test('allows the owner to read', () => assertSucceeds(getDoc(getRef('owner', path))));

    test.each(NON_OWNERS)('denies creation by the %s user', (role) =>
      assertFails(createDocument({}, role)),
    );

    test.each(NON_OWNERS)('denies a read by the %s user', (role) =>
      assertFails(getDoc(getRef(role, path))),
    );

    test.each(NON_OWNERS)('denies deletion by the %s user', (role) =>
      assertFails(deleteDoc(getRef(role, path))),
    );

    test.each(Object.entries(lengthLimits))('allows %s with %i characters', (field, limit) =>
      assertSucceeds(createDocument({ [field]: 'a'.repeat(limit) })),
    );

    test.each(Object.entries(lengthLimits))('denies %s over %i characters', (field, limit) =>
      assertFails(createDocument({ [field]: 'a'.repeat(limit + 1) })),
    );

    test.each(invalidFields)('denies %j', (fields) => assertFails(createDocument(fields)));

    test('denies creation by a suspended account', async () => {
      await seedDocuments({ 'users/owner': { status: 'suspended' } });

      await assertFails(createDocument());
    });
  },
);

test('allows one batch to replace the most offerings and promotions that a profile can have', () => {
  const batch = writeBatch(getClient('owner')).set(
    getRef('owner', PROVIDER.path),
    PROVIDER.document,
  );
  for (const [{ path, document }, itemCount] of [
    [OFFERING, PROVIDER_LIMITS.maxOfferingCount],
    [PROMOTION, PROVIDER_LIMITS.maxPromotionCount],
  ]) {
    for (const index of range(itemCount)) {
      batch.delete(getRef('owner', `${path}-old-${index}`));
      batch.set(getRef('owner', `${path}-new-${index}`), document);
    }
  }

  return assertSucceeds(batch.commit());
});

describe('a published profile', () => {
  const updateProvider = (fields = {}, role = 'owner') =>
    updateDoc(getRef(role, PROVIDER.path), {
      name: 'New name',
      updatedAt: serverTimestamp(),
      ...fields,
    });

  beforeEach(() =>
    seedDocuments({
      [PROVIDER.path]: { ...PROVIDER.document, status: 'published', updatedAt: new Date() },
    }),
  );

  test('allows the owner to edit', () => assertSucceeds(updateProvider()));

  test.each(NON_OWNERS)('denies an edit by the %s user', (role) =>
    assertFails(updateProvider({}, role)),
  );

  test('denies a change of status', () => assertFails(updateProvider({ status: 'draft' })));

  test('denies a change of publishedAt', () =>
    assertFails(updateProvider({ publishedAt: serverTimestamp() })));

  test('denies a paid feature field', () => assertFails(updateProvider({ isFeatured: true })));

  test('denies deletion by the owner', () =>
    assertFails(deleteDoc(getRef('owner', PROVIDER.path))));
});
