import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { loadCategories } from '../functions/src/directory/load-categories';

async function main(): Promise<void> {
  const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
  if (!project) throw new Error('Usage: npm run categories:load -- --project <project id>');

  const categoryCount = await loadCategories(getFirestore(initializeApp({ projectId: project })));
  console.log(`Wrote ${categoryCount} categories to ${project}`);
}

void main();
