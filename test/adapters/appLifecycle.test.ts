import { createAppLifecycle } from '../../src/adapters/createAppLifecycle';
import { changeAppState } from '../fakes/native/reactNative';

jest.mock('react-native', () => jest.requireActual('../fakes/native/reactNative'));

test('starts in the background when a car or a task launches the app', () => {
  changeAppState('background');

  expect(createAppLifecycle().getState().isForeground).toBe(false);
});

test.each([
  ['background', 'active', true],
  ['active', 'inactive', false],
  ['active', 'background', false],
])('a change from %s to %s sets isForeground to %s', (initialState, state, expected) => {
  changeAppState(initialState);
  const appLifecycle = createAppLifecycle();

  changeAppState(state);

  expect(appLifecycle.getState().isForeground).toBe(expected);
});
