import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../App';
import type { Services } from '../../src/createServices';
import { TabNavigator } from '../../src/navigation/TabNavigator';

/** Longer than a query reload's delay and a screen's transition. */
const SETTLE_DURATION_MS = 500;
/** A screen can mount a query that depends on the result of another. */
const SETTLE_ROUND_COUNT = 4;

/** Runs the fake timers until the pending queries have rendered. */
export async function settleApp() {
  for (let roundIndex = 0; roundIndex < SETTLE_ROUND_COUNT; roundIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
  }
}

/** Renders the whole app. The test file must use fake timers. */
export async function renderApp(services: Services) {
  render(<App services={services} timePickerRow={View} webView={View} />);
  await settleApp();
}

export function getNavigation() {
  return screen.UNSAFE_getByType(TabNavigator).props.navigation;
}

export async function openScreen(name: string, params?: object) {
  act(() => getNavigation().navigate(name, params));
  await settleApp();
}
