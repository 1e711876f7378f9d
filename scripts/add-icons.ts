// Usage: npm run icons:add -- name...
// Copies Material Design Icons into the app. The whole set would add 1.5 MB to it.
import { writeFileSync } from 'node:fs';

import * as materialIcons from '@mdi/js';
import { camelCase } from 'es-toolkit';

import iconPaths from '@/components/ui/icon-paths.json';

const OUTPUT_PATH = 'src/components/ui/icon-paths.json';

function getIconPath(name: string): string {
  const iconPath: unknown = Reflect.get(materialIcons, camelCase(`mdi-${name}`));
  if (typeof iconPath === 'string') return iconPath;
  throw new RangeError(`name must be a Material Design Icons name, received ${name}`);
}

const names = [...Object.keys(iconPaths), ...process.argv.slice(2)].sort();
const pathsByName = Object.fromEntries(names.map((name) => [name, getIconPath(name)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(pathsByName, null, 2)}\n`);
