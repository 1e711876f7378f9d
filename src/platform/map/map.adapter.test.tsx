import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { getMapColors } from '@/constants/map-colors';

import { map, MARKER_TRACKING_MS } from './map.adapter';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const CAMERA = { center: { lat: 3.1, lng: 101.6 }, zoom: 13 };
const NATIVE_CAMERA = {
  center: { latitude: 3.1, longitude: 101.6 },
  zoom: 13,
  heading: 0,
  pitch: 0,
};
const MARKER = {
  id: 'pin',
  position: CAMERA.center,
  label: 'Hafiz',
  anchor: 'bottom',
  content: null,
};

const getMap = () => screen.getByLabelText('Map');

function renderMap(props = {}) {
  const ref = createRef();
  const nativeMap = { animateCamera: jest.fn(), getCamera: jest.fn(async () => NATIVE_CAMERA) };
  render(<map.MapView ref={ref} label="Map" initialCamera={CAMERA} isDark={false} {...props} />, {
    createNodeMock: () => nativeMap,
  });
  return { ref, nativeMap };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('opens a Google map at the initial camera', () => {
  renderMap();

  expect(getMap().props).toMatchObject({ provider: 'google', initialCamera: NATIVE_CAMERA });
});

test.each([true, false])('styles the map for isDark=%s', (isDark) => {
  renderMap({ isDark });

  expect(getMap().props.customMapStyle).toContainEqual({
    elementType: 'geometry',
    stylers: [{ color: getMapColors(isDark).land }],
  });
});

test("uses the app's color scheme instead of the system's", () => {
  renderMap({ isDark: false });

  expect(getMap()).toHaveProp('userInterfaceStyle', 'light');
});

test("converts the circle's radius to metres", () => {
  renderMap({ circle: { center: CAMERA.center, radiusKm: 5 } });

  expect(screen.UNSAFE_getByType('Circle').props.radius).toBe(5_000);
});

test('a marker stops tracking view changes after it has drawn', () => {
  renderMap({ markers: [MARKER] });
  expect(screen.getByLabelText('Hafiz')).toHaveProp('tracksViewChanges', true);

  act(() => jest.advanceTimersByTime(MARKER_TRACKING_MS));

  expect(screen.getByLabelText('Hafiz')).toHaveProp('tracksViewChanges', false);
});

test('reports a press on a marker', () => {
  const onPress = jest.fn();
  renderMap({ markers: [{ ...MARKER, onPress }] });

  fireEvent.press(screen.getByLabelText('Hafiz'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['press', 1],
  ['marker-press', 0],
])('a native "%s" action counts as %i presses on the map', (action, expectedCount) => {
  const onPress = jest.fn();
  renderMap({ onPress });

  fireEvent.press(getMap(), { nativeEvent: { action } });

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

test('defers a camera movement until the map is ready', () => {
  const { ref, nativeMap } = renderMap();
  ref.current.moveCamera(CAMERA);
  expect(nativeMap.animateCamera).not.toHaveBeenCalled();

  fireEvent(getMap(), 'mapReady');

  expect(nativeMap.animateCamera).toHaveBeenCalledWith(NATIVE_CAMERA, expect.anything());
});

test('reports the camera when a movement ends', async () => {
  const onCameraIdle = jest.fn();
  renderMap({ onCameraIdle });

  await act(async () => fireEvent(getMap(), 'regionChangeComplete'));

  expect(onCameraIdle).toHaveBeenCalledWith(CAMERA);
});

test('reports no camera if the native view is unmounted', async () => {
  const onCameraIdle = jest.fn();
  const { nativeMap } = renderMap({ onCameraIdle });
  nativeMap.getCamera.mockRejectedValue(new Error('Invalid view'));

  await act(async () => fireEvent(getMap(), 'regionChangeComplete'));

  expect(onCameraIdle).not.toHaveBeenCalled();
});
