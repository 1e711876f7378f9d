import { readdirSync } from 'node:fs';

/** Lists the path of each route file under src/app, without its groups. */
export function listAppRoutes() {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map(
      (filePath) => `/${filePath.replaceAll(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`,
    );
}
