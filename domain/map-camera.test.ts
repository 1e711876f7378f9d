import { offsetNorth } from '@tests/support/listings';

import {
  computeScreenDistance,
  fitCameraToCircle,
  fitCameraToPositions,
  MAX_MAP_ZOOM,
  projectCoordinates,
  unprojectPoint,
} from './map-camera';

const CENTER = { lat: 3.11, lng: 101.62 };
const SIZE = { width: 300, height: 600 };

test('projects the north-east limit of Web Mercator to the corner of the tile', () => {
  expect(projectCoordinates({ lat: 85.051129, lng: 180 }, 0)).toEqual({
    x: 256,
    y: expect.closeTo(0, 4),
  });
});

test('unprojectPoint inverts projectCoordinates', () => {
  expect(unprojectPoint(projectCoordinates(CENTER, 14.5), 14.5)).toEqual({
    lat: expect.closeTo(CENTER.lat, 9),
    lng: expect.closeTo(CENTER.lng, 9),
  });
});

test('wraps a point beyond the antimeridian to a valid longitude', () => {
  expect(unprojectPoint({ x: 320, y: 128 }, 0).lng).toBe(-90);
});

test('fits a circle to the shorter side of the view', () => {
  const camera = fitCameraToCircle(CENTER, 5, SIZE);

  expect(computeScreenDistance(camera, offsetNorth(CENTER, 5))).toBeCloseTo(SIZE.width / 2, 0);
});

test('fits identical positions at the maximum zoom', () => {
  expect(fitCameraToPositions([CENTER, CENTER], SIZE).zoom).toBe(MAX_MAP_ZOOM);
});
