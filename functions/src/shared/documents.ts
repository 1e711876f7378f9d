import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

/** Parses each document with its id. A malformed one is logged and skipped. */
export function parseDocuments<Value>(
  documents: DocumentSnapshot[],
  schema: z.ZodType<Value>,
): Value[] {
  return documents.flatMap((document) => {
    const result = schema.safeParse({ ...document.data(), id: document.id });
    if (result.success) return [result.data];
    const fields = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
    logger.error(`${document.ref.path} has invalid fields: ${fields}`);
    return [];
  });
}
