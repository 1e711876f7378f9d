import { observable, ObservableHint } from '@legendapp/state';
import { isEqual } from 'es-toolkit/predicate';

/** The records of a list, each observable on its own, so that a change renders only its row. */
export interface RecordCache<Value> {
  /** The returned object keeps its identity until the record changes. */
  getRecord: (id: string) => Value | undefined;
  invalidateRecords: (ids: string[]) => void;
  /**
   * Fetches those of `ids` that are missing or invalid. The returned function publishes them, so
   * that the caller can batch it with its own changes.
   */
  loadRecords: (ids: string[]) => Promise<() => void>;
}

export function createRecordCache<Value extends object>(
  fetchRecords: (ids: string[]) => Promise<Value[]>,
  getId: (record: Value) => string,
): RecordCache<Value> {
  const records$ = observable(new Map<string, object>());
  const validIds = new Set<string>();
  // A caller that fails before it publishes leaves its records here for the next one.
  const unpublishedRecords: Value[] = [];

  function publishRecord(record: Value): void {
    const id = getId(record);
    const opaqueRecord = ObservableHint.opaque(record);
    if (!isEqual(records$.peek().get(id), opaqueRecord)) records$.set(id, opaqueRecord);
  }

  function invalidateRecords(ids: string[]): void {
    ids.forEach((id) => validIds.delete(id));
  }

  async function loadRecords(ids: string[]): Promise<() => void> {
    const staleIds = ids.filter((id) => !validIds.has(id));
    // Marking before the fetch keeps an invalidation that arrives during it.
    staleIds.forEach((id) => validIds.add(id));
    try {
      if (staleIds.length > 0) unpublishedRecords.push(...(await fetchRecords(staleIds)));
      return () => unpublishedRecords.splice(0).forEach(publishRecord);
    } catch (error) {
      invalidateRecords(staleIds);
      throw error;
    }
  }

  return {
    getRecord: (id) => records$.get(id).get() as Value | undefined,
    invalidateRecords,
    loadRecords,
  };
}
