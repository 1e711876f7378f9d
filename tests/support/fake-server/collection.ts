import { createNanoEvents } from 'nanoevents';

/** Documents by id. Values are copied on the way out, as they are over a network. */
export function createCollection<Document>() {
  const documents = new Map<string, string>();
  const events = createNanoEvents();
  const getDocument = (id: string): Document | null => JSON.parse(documents.get(id) ?? 'null');

  function setDocument(id: string, document: Document) {
    documents.set(id, JSON.stringify(document));
    events.emit('change', id);
  }

  return {
    getDocument,
    setDocument,
    updateDocument: (id: string, changes: Partial<Document>) =>
      setDocument(id, { ...getDocument(id)!, ...changes }),
    listDocuments: () => [...documents.keys()].map((id) => getDocument(id)!),
    listEntries: () => [...documents.keys()].map((id) => [id, getDocument(id)!] as const),
    subscribe: (listener: (id: string) => void) => events.on('change', listener),
  };
}
