import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync, mkdirSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { type Request, Router } from 'express';

import type { FakesOptions } from '../server';
import { computeSignature } from './signature';

function getKey(request: Request): string {
  return request.path.slice(1);
}

function isAuthorized(request: Request): boolean {
  const { method, headers, query } = request;
  const expiresAtMs = Number(query.expiresAtMs);
  const signature = computeSignature({ method, key: getKey(request), expiresAtMs, headers });
  return query.signature === signature && Date.now() < expiresAtMs;
}

/** Keeps each object on disk as two files: its content and its MIME type. */
export function createObjectStoreRouter({
  dataDirectory,
}: Pick<FakesOptions, 'dataDirectory'>): Router {
  const objectsDirectory = resolve(dataDirectory, 'objects');
  mkdirSync(objectsDirectory, { recursive: true });

  function getFilePaths(request: Request): { contentPath: string; mimePath: string } {
    const basePath = resolve(objectsDirectory, encodeURIComponent(getKey(request)));
    return { contentPath: `${basePath}.content`, mimePath: `${basePath}.mime` };
  }

  return Router()
    .use((request, response, next) => (isAuthorized(request) ? next() : response.sendStatus(403)))
    .put('/*key', async (request, response) => {
      const { contentPath, mimePath } = getFilePaths(request);
      const partialPath = resolve(objectsDirectory, `${randomUUID()}.partial`);
      try {
        await pipeline(request, createWriteStream(partialPath));
      } catch {
        await rm(partialPath, { force: true });
        return response.sendStatus(400);
      }
      await writeFile(mimePath, request.get('content-type') ?? '');
      await rename(partialPath, contentPath);
      return response.sendStatus(200);
    })
    .get('/*key', async (request, response) => {
      const { contentPath, mimePath } = getFilePaths(request);
      if (!existsSync(contentPath)) return response.sendStatus(404);
      response.setHeader('content-type', await readFile(mimePath, 'utf8'));
      return response.sendFile(contentPath, { dotfiles: 'allow' });
    })
    .delete('/*key', async (request, response) => {
      for (const path of Object.values(getFilePaths(request))) await rm(path, { force: true });
      return response.sendStatus(204);
    });
}
