import { fireEvent, screen } from '@testing-library/react-native';
import { createTestApp } from '../support/createTestApp';
import { createFilledApp } from './createFilledApp';
import { getNavigation, openScreen, renderApp, settleApp } from './renderApp';
import { SCREENS } from './screenRoutes';

jest.useFakeTimers();

const logError = jest.spyOn(console, 'error');
afterEach(() => logError.mockClear());

test.each(SCREENS)('renders %s %j', async (name, params, expectedText) => {
  await renderApp(await createFilledApp());

  await openScreen(name, params);

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});

test('renders Onboarding at the first launch', async () => {
  await renderApp(await createTestApp());

  expect(screen.getByRole('button', { name: 'Skip for now' })).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});

test('renders the Player', async () => {
  await renderApp(await createFilledApp());

  fireEvent.press(screen.getByHintText('Opens the player'));
  await settleApp();

  expect(screen.getByText('Up next')).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});

test('SCREENS has every route', async () => {
  await renderApp(await createFilledApp());

  const { routeNames } = getNavigation().getState();

  expect(new Set(['Onboarding', ...SCREENS.map(([name]) => name)])).toEqual(new Set(routeNames));
});
