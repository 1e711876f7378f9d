/** A waveform is a string with one hexadecimal digit for the height of each bar. */
export const WAVEFORM_BAR_COUNT = 32;

const RADIX = 16;
const MAX_DIGIT = RADIX - 1;
const SILENCE_DECIBELS = -50;

/** Maps a recorder's metering in dBFS to a level from 0 to 1. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
}

/** Each bar is the mean of its share of `levels`, relative to the highest bar. */
export function encodeWaveform(levels: number[]): string {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  const bars = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const samples = levels.slice(
      Math.floor(index * levelsPerBar),
      Math.ceil((index + 1) * levelsPerBar),
    );
    return samples.reduce((mean, level) => mean + level / samples.length, 0);
  });
  const peak = Math.max(...bars) || 1;
  return bars.map((level) => Math.round((level / peak) * MAX_DIGIT).toString(RADIX)).join('');
}

export function decodeWaveform(waveform: string): number[] {
  return [...waveform].map((digit) => parseInt(digit, RADIX) / MAX_DIGIT);
}
