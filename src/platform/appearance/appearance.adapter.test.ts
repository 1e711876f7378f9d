import { UnistylesRuntime } from 'react-native-unistyles';

import { appearance } from './appearance.adapter';

const setColorScheme = jest.fn();
jest
  .spyOn(jest.requireActual('react-native'), 'Appearance', 'get')
  .mockReturnValue({ setColorScheme });
const setAdaptiveThemes = jest.spyOn(UnistylesRuntime, 'setAdaptiveThemes');
const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme');

beforeEach(() => jest.clearAllMocks());

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('mode "%s" sets the native color scheme to "%s"', (mode, expectedScheme) => {
  appearance.applyMode(mode);

  expect(setColorScheme.mock.calls).toEqual([[expectedScheme]]);
});

test('a fixed mode disables adaptive themes before it sets the theme', () => {
  appearance.applyMode('dark');

  expect(setAdaptiveThemes.mock.calls).toEqual([[false]]);
  expect(setTheme.mock.calls).toEqual([['dark']]);
  expect(setAdaptiveThemes.mock.invocationCallOrder[0]).toBeLessThan(
    setTheme.mock.invocationCallOrder[0],
  );
});

test('mode "system" leaves the theme to Unistyles', () => {
  appearance.applyMode('system');

  expect(setAdaptiveThemes.mock.calls).toEqual([[true]]);
  expect(setTheme).not.toHaveBeenCalled();
});
