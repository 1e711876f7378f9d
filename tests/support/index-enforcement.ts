import { Query } from 'firebase-admin/firestore';

import { assertQuerySupported, type QueryShape } from './firestore-indexes';

const KIND_BY_OPERATOR = {
  EQUAL: 'equality',
  IN: 'equality',
  IS_NULL: 'equality',
  ARRAY_CONTAINS: 'array',
  ARRAY_CONTAINS_ANY: 'array',
};

function listFilters(filter): QueryShape['filters'] {
  if (!filter) return [];
  if (filter.compositeFilter) return filter.compositeFilter.filters.flatMap(listFilters);
  const { field, op, value } = filter.fieldFilter ?? filter.unaryFilter;
  const valueCount = value?.arrayValue?.values.length ?? 1;
  return [{ fieldPath: field.fieldPath, kind: KIND_BY_OPERATOR[op] ?? 'range', valueCount }];
}

/** Makes the Admin SDK reject a query that has no index. It serializes each one with `toProto`. */
export function enforceIndexes() {
  const { toProto } = Query.prototype;
  Query.prototype.toProto = function (...toProtoArguments) {
    const request = toProto.apply(this, toProtoArguments);
    const { from, where, orderBy = [] } = request.structuredQuery;
    const [{ collectionId, allDescendants }] = from;
    assertQuerySupported({
      collectionGroup: collectionId,
      queryScope: allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
      filters: listFilters(where),
      orders: orderBy.map(({ field, direction }) => ({ ...field, order: direction })),
    });
    return request;
  };
}
