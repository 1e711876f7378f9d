import { computeDistanceKm, formatDistance, formatDistanceLabel } from './geo';

describe('computeDistanceKm', () => {
  test('measures one degree of latitude', () => {
    expect(computeDistanceKm({ lat: 3, lng: 101 }, { lat: 4, lng: 101 })).toBeCloseTo(111.195, 3);
  });

  test('returns the shortest distance across the antimeridian', () => {
    expect(computeDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
      111.195,
      3,
    );
  });

  test('measures antipodal points', () => {
    expect(computeDistanceKm({ lat: 3, lng: 101 }, { lat: -3, lng: -79 })).toBeCloseTo(20_015, 0);
  });
});

describe('formatDistance', () => {
  test.each([
    [0, '0.0 km'],
    [0.84, '0.8 km'],
    [2, '2.0 km'],
    [9.94, '9.9 km'],
    [9.96, '10 km'],
    [12.46, '12 km'],
  ])('formats %f as "%s"', (distanceKm, expected) => {
    expect(formatDistance(distanceKm, 'en')).toBe(expected);
  });

  test('uses a decimal comma in Indonesian', () => {
    expect(formatDistance(0.8, 'id')).toBe('0,8 km');
  });
});

describe('formatDistanceLabel', () => {
  test.each([
    [0, '< 0.1 km'],
    [0.049, '< 0.1 km'],
    [0.05, '0.1 km'],
  ])('formats %f as "%s"', (distanceKm, expected) => {
    expect(formatDistanceLabel(distanceKm, 'en')).toBe(expected);
  });

  test('uses a decimal comma in Indonesian', () => {
    expect(formatDistanceLabel(0, 'id')).toBe('< 0,1 km');
  });
});
