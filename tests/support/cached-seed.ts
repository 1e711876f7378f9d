import { once } from 'es-toolkit';

import { createIsolatedContext } from './handler-context';

function getRootPath({ auth }) {
  return `projects/${auth.app.options.projectId}/databases/(default)/documents`;
}

// The Admin SDK has no query over all collections.
async function postToFirestore(context, method: string, body: object) {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${getRootPath(context)}:${method}`;
  const headers = { authorization: 'Bearer owner' };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} failed: ${await response.text()}`);
  return JSON.parse(await response.text());
}

/** Returns the fields of every document except the rate limit counters, by path. */
export async function exportDocuments(context) {
  const structuredQuery = { from: [{ allDescendants: true }] };
  const entries = (await postToFirestore(context, 'runQuery', { structuredQuery }))
    .flatMap(({ document }) => document ?? [])
    .map(({ name, fields }) => [name.slice(getRootPath(context).length + 1), fields]);
  return Object.fromEntries(entries.filter(([path]) => !path.startsWith('rateLimits/')));
}

/**
 * Runs `seed` once. The returned function copies the documents that it wrote into a context's
 * project with one request, and resolves to its result.
 */
export function cacheSeed<Result>(seed: (context) => Promise<Result>) {
  const runSeed = once(async () => {
    const seedContext = createIsolatedContext();
    const result = await seed(seedContext);
    return { result, documents: await exportDocuments(seedContext) };
  });

  return async (context) => {
    const { result, documents } = await runSeed();
    const writes = Object.entries(documents).map(([path, fields]) => ({
      update: { name: `${getRootPath(context)}/${path}`, fields },
    }));
    await postToFirestore(context, 'commit', { writes });
    return result;
  };
}
