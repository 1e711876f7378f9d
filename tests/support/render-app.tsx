import { LegendList } from '@legendapp/list/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ScrollView, StyleSheet } from 'react-native';

import { ApplicationProvider } from '@/state/application/application.context';

import type { FakeClient } from './fake-client';

/** Lets pending promises and timers run. renderRouter installs fake timers. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes for `client`, starting at `url`. */
export async function renderApp({ application }: FakeClient, url = '/') {
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ApplicationProvider application={application}>{children}</ApplicationProvider>
    ),
  });
  await advanceTime();
}

/** A LegendList renders no rows until it has a layout, and ignores touches until its rows have one. */
export async function layOutLists() {
  const lists = await waitFor(() => screen.UNSAFE_getAllByType(LegendList.type));
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  for (const list of lists)
    fireEvent(list.findByType(ScrollView), 'layout', { nativeEvent: { layout } });
  // A list aborts its initial scroll with a warning if its rows have no layout after 8 frames.
  await advanceTime();

  const rowLayout = { ...layout, height: 60 };
  const isRow = ({ type, props }) =>
    type === 'View' && props.onLayout && StyleSheet.flatten(props.style)?.position === 'absolute';
  for (const row of lists.flatMap((list) => list.findAll(isRow))) {
    fireEvent(row, 'layout', { nativeEvent: { layout: rowLayout } });
  }
  await advanceTime(100);
}

afterEach(() => jest.useRealTimers());
