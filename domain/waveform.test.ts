import {
  convertDecibelsToLevel,
  decodeWaveform,
  encodeWaveform,
  WAVEFORM_BAR_COUNT,
} from './waveform';

test.each([0, 1, 31, 3000])('encodes %i levels with a fixed number of bars', (levelCount) => {
  expect(encodeWaveform(Array(levelCount).fill(0.5))).toHaveLength(WAVEFORM_BAR_COUNT);
});

test('scales a quiet recording to the full height', () => {
  const levels = decodeWaveform(encodeWaveform([0, 0.2]));

  expect([levels[0], levels.at(-1)]).toEqual([0, 1]);
});

test.each([
  [undefined, 0],
  [-160, 0],
  [-25, 0.5],
  [3, 1],
])('maps %s dBFS to the level %d', (decibels, expected) => {
  expect(convertDecibelsToLevel(decibels)).toBe(expected);
});
