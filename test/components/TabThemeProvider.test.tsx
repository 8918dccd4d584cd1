import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from '../../src/components/Text';
import { TabThemeProvider } from '../../src/navigation/TabThemeProvider';
import { PALETTES } from '../../src/theme/palettes';
import { ThemeContext, useColors } from '../../src/theme/themeContext';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const recordHomeRender = jest.fn();

function HomeScreen() {
  recordHomeRender(useColors());
  return <Text>Headline</Text>;
}

const EmptyScreen = () => null;

function Tabs() {
  return (
    <Tab.Navigator screenLayout={({ children }) => <TabThemeProvider>{children}</TabThemeProvider>}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Settings" component={EmptyScreen} />
    </Tab.Navigator>
  );
}

/** Renders Home in the light theme. */
function renderNavigators() {
  const navigation = createNavigationContainerRef();
  const navigators = (
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Reader" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
  render(<ThemeContext value={PALETTES.light}>{navigators}</ThemeContext>);
  return {
    openTab: (name: string) => act(() => navigation.navigate('Tabs', { screen: name })),
    openReader: () => act(() => navigation.navigate('Reader')),
    selectDarkTheme: () =>
      screen.rerender(<ThemeContext value={PALETTES.dark}>{navigators}</ThemeContext>),
  };
}

function getHeadline() {
  return screen.getByText('Headline', { includeHiddenElements: true });
}

test('a theme change does not render an unselected tab', () => {
  const { openTab, selectDarkTheme } = renderNavigators();
  openTab('Settings');
  recordHomeRender.mockClear();

  selectDarkTheme();

  expect(recordHomeRender).not.toHaveBeenCalled();
  expect(getHeadline()).toHaveStyle({ color: PALETTES.light.onSurface });
});

test('a tab has the new theme when it is selected', () => {
  const { openTab, selectDarkTheme } = renderNavigators();
  openTab('Settings');
  selectDarkTheme();

  openTab('Home');

  expect(getHeadline()).toHaveStyle({ color: PALETTES.dark.onSurface });
});

test('the selected tab has the new theme while a stack screen covers it', () => {
  const { openReader, selectDarkTheme } = renderNavigators();
  openReader();

  selectDarkTheme();

  expect(getHeadline()).toHaveStyle({ color: PALETTES.dark.onSurface });
});
