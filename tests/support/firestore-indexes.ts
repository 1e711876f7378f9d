import { isEqual, uniq } from 'es-toolkit';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const MAX_DISJUNCTION_COUNT = 30;
const MAX_COMPONENT_COUNT = 100;

export interface QueryShape {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  /** `valueCount` is above 1 for an "in" or "array-contains-any" filter. */
  filters: { fieldPath: string; kind: 'equality' | 'array' | 'range'; valueCount: number }[];
  orders: { fieldPath: string; order: 'ASCENDING' | 'DESCENDING' }[];
}

/** A range filter implies an ascending order. Every index ends with the document name. */
function listSortFields({ filters, orders }: QueryShape) {
  const impliedOrders = uniq(
    filters.filter(({ kind }) => kind === 'range').map(({ fieldPath }) => fieldPath),
  )
    .filter((fieldPath) => orders.every((order) => order.fieldPath !== fieldPath))
    .map((fieldPath) => ({ fieldPath, order: 'ASCENDING' }));
  return [...orders, ...impliedOrders].filter(({ fieldPath }) => fieldPath !== '__name__');
}

function listMatchFields({ filters }: QueryShape) {
  return filters
    .filter(({ kind }) => kind !== 'range')
    .map(({ fieldPath, kind }) =>
      kind === 'array' ? { fieldPath, arrayConfig: 'CONTAINS' } : { fieldPath, order: 'ASCENDING' },
    );
}

/** A field inherits the override of its map, and then the "*" override of its collection. */
function hasSingleFieldIndex({ collectionGroup, queryScope }: QueryShape, { fieldPath, ...mode }) {
  const [override] = [fieldPath, fieldPath.split('.')[0], '*'].flatMap((path) =>
    fieldOverrides.filter(
      (candidate) => candidate.collectionGroup === collectionGroup && candidate.fieldPath === path,
    ),
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some((index) => isEqual(index, { ...mode, queryScope }));
}

function hasIndex(query: QueryShape) {
  const matchFields = listMatchFields(query);
  const sortFields = listSortFields(query);
  const fields = [...matchFields, ...sortFields];
  // Firestore merges single-field indexes for a query that has only equality and array filters.
  const needsCompositeIndex = sortFields.length > 0 && fields.length > 1;
  if (!needsCompositeIndex && fields.every((field) => hasSingleFieldIndex(query, field)))
    return true;

  return indexes.some(
    (index) =>
      index.collectionGroup === query.collectionGroup &&
      index.queryScope === query.queryScope &&
      isEqual(new Set(index.fields.slice(0, matchFields.length)), new Set(matchFields)) &&
      isEqual(index.fields.slice(matchFields.length), sortFields),
  );
}

/** Throws if production would reject `query`. The emulator needs no index. */
export function assertQuerySupported(query: QueryShape) {
  const description = JSON.stringify(query);
  if (!hasIndex(query)) throw new Error(`firestore.indexes.json has no index for ${description}`);

  // Firestore counts the filters of the query's disjunctive normal form, and its sort orders.
  const disjunctionCount = query.filters.reduce((count, { valueCount }) => count * valueCount, 1);
  const componentCount = disjunctionCount * query.filters.length + listSortFields(query).length;
  if (disjunctionCount > MAX_DISJUNCTION_COUNT || componentCount > MAX_COMPONENT_COUNT) {
    throw new Error(`The query has too many filters: ${description}`);
  }
}
