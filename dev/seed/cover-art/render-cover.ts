import { BUNDLED_CATEGORIES } from '@domain/category';
import { MAX_THUMBNAIL_EDGE } from '@domain/media';
import * as iconPaths from '@mdi/js';
import { Resvg } from '@resvg/resvg-js';
import { camelCase } from 'es-toolkit';
import { encode } from 'jpeg-js';

import { SCENE_HEIGHT, SCENE_WIDTH, SCENES, type SceneStyle } from './scenes';

const JPEG_QUALITY = 88;

export interface CoverFiles {
  content: Buffer;
  thumbnail: Buffer;
}

function getSceneStyle(categoryId: string): SceneStyle {
  const category = BUNDLED_CATEGORIES.find(({ id }) => id === categoryId);
  if (!category) throw new Error(`categoryId "${categoryId}" is not in the catalog`);
  const iconName = camelCase(`mdi-${category.icon}`) as keyof typeof iconPaths;
  return { hue: category.hue, iconPath: String(iconPaths[iconName]) };
}

function renderJpeg(svg: string, width: number): Buffer {
  const image = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  }).render();
  return encode({ data: image.pixels, width, height: image.height }, JPEG_QUALITY).data;
}

/** Draws a scene in the category's color, with its icon. `sceneIndex` wraps around. */
export function renderCover(categoryId: string, sceneIndex: number): CoverFiles {
  const shapes = SCENES[sceneIndex % SCENES.length]?.(getSceneStyle(categoryId));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">
    ${shapes}</svg>`;
  return { content: renderJpeg(svg, SCENE_WIDTH), thumbnail: renderJpeg(svg, MAX_THUMBNAIL_EDGE) };
}
