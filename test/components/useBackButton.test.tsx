import {
  NavigationContext,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useBackButton } from '../../src/hooks/useBackButton';

afterEach(() => jest.restoreAllMocks());

test.each([
  { isFocused: true, callCount: 1 },
  { isFocused: false, callCount: 0 },
])('calls onPress $callCount times when isFocused is $isFocused', ({ isFocused, callCount }) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener: jest.SpyInstance = jest.spyOn(BackHandler, 'addEventListener');
  const navigation = { isFocused: () => isFocused } as NavigationProp<ParamListBase>;
  const onPress = jest.fn();
  renderHook(() => useBackButton(onPress), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  const [, pressBackButton] = addEventListener.mock.lastCall;

  pressBackButton();

  expect(onPress).toHaveBeenCalledTimes(callCount);
});
