import { render } from '@testing-library/react-native';
import { Appearance, Platform } from 'react-native';
import { ThemeProvider } from '../../src/components/ThemeProvider';
import { useSetting } from '../../src/hooks/useSetting';

jest.mock('../../src/hooks/useSetting', () => ({ useSetting: jest.fn() }));

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
afterEach(() => setColorScheme.mockClear());

test.each([
  ['amoled', 'dark'],
  ['system', 'unspecified'],
])('the theme %s sets the native colour scheme %s, on Android only', (theme, expected) => {
  jest.mocked(useSetting).mockReturnValue([theme, jest.fn()]);

  render(<ThemeProvider />);

  expect(setColorScheme.mock.calls).toEqual(Platform.OS === 'android' ? [[expected]] : []);
});
