import { type MapCamera, projectCoordinates } from '@domain/map-camera';
import type { CSSProperties } from 'react';

import type { MapColors } from '@/constants/map-colors';

const TILE_SIZE = 512;

/** Invented streets, parks and a river. Each path leaves the tile where it enters the next one. */
function drawTile({ park, water, road }: MapColors): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512" fill="none">
    <path fill="${park}" d="M330 70l104-12 12 96-104 10zM40 380l96 6 14 92-104 4z"/>
    <path stroke="${water}" stroke-width="14" d="M-8 250H0C110 250 150 350 256 350S400 250 512 250h8"/>
    <path stroke="${road}" stroke-width="4"
      d="M20 0l10 256-10 256M300 0l18 256-18 256M468 0l-14 256 14 256M0 36l256 14 256-14M0 492l256-22 256 22"/>
    <path stroke="${road}" stroke-width="10" d="M170-4V0l24 256-24 256v4M-4 200H0l256-26 256 26h4"/>
  </svg>`;
}

/** A repeating pattern that moves and scales with the camera. It shows no real geography. */
export function createBackdropStyle({ center, zoom }: MapCamera, colors: MapColors): CSSProperties {
  const { x, y } = projectCoordinates(center, zoom);
  const size = Math.round(TILE_SIZE * 2 ** (zoom % 1));
  return {
    backgroundColor: colors.land,
    backgroundImage: `url("data:image/svg+xml,${encodeURIComponent(drawTile(colors))}")`,
    backgroundPosition: `calc(50% - ${x % size}px) calc(50% - ${y % size}px)`,
    backgroundSize: `${size}px ${size}px`,
  };
}
