import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { feeds } from '../../src/database/schema';
import { QueryProvider } from '../../src/queries/QueryProvider';
import { ServicesContext } from '../../src/queries/servicesContext';
import { useDatabaseQuery } from '../../src/queries/useDatabaseQuery';
import { usePagedQuery } from '../../src/queries/usePagedQuery';
import { createTestApp } from '../support/createTestApp';
import { insertTestFeed } from '../support/libraryFixtures';

jest.useFakeTimers({ advanceTimers: true });

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const FEEDS_QUERY = {
  key: ['feeds'] as const,
  tables: [feeds],
  query: async (database) => database.select().from(feeds),
};

const EmptyScreen = () => null;

function waitForQueries() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

function queryFeedCountText(count: number) {
  return screen.queryByText(`Feeds: ${count}`, { includeHiddenElements: true });
}

describe.each([
  ['useDatabaseQuery', () => useDatabaseQuery(FEEDS_QUERY)],
  ['usePagedQuery', () => usePagedQuery({ ...FEEDS_QUERY, pageSize: 10 })],
])('%s', (_name, useFeedsQuery) => {
  /** Renders Home, whose query has loaded no feeds. */
  async function renderApp() {
    const app = await createTestApp();
    const navigation = createNavigationContainerRef();
    const recordRender = jest.fn();
    function HomeScreen() {
      recordRender();
      return <Text>Feeds: {useFeedsQuery().data?.length}</Text>;
    }
    const Tabs = () => (
      <Tab.Navigator>
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Settings" component={EmptyScreen} />
      </Tab.Navigator>
    );
    render(
      <ServicesContext value={app}>
        <QueryProvider>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Reader" component={EmptyScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </QueryProvider>
      </ServicesContext>,
    );
    await waitForQueries();

    return {
      recordRender,
      async addFeed() {
        await insertTestFeed(app.database);
        await waitForQueries();
      },
      async openScreen(name: string) {
        act(() => navigation.navigate(name));
        await waitForQueries();
      },
      async goBack() {
        act(() => navigation.goBack());
        await waitForQueries();
      },
    };
  }

  test('reloads after a write while its screen is shown', async () => {
    const { addFeed } = await renderApp();

    await addFeed();

    expect(queryFeedCountText(1)).not.toBeNull();
  });

  describe.each(['Settings', 'Reader'])('behind %s', (screenName) => {
    test('keeps its result after a write', async () => {
      const { addFeed, openScreen } = await renderApp();
      await openScreen(screenName);

      await addFeed();

      expect(queryFeedCountText(0)).not.toBeNull();
    });

    test('reloads when its screen is shown again', async () => {
      const { addFeed, goBack, openScreen } = await renderApp();
      await openScreen(screenName);
      await addFeed();

      await goBack();

      expect(queryFeedCountText(1)).not.toBeNull();
    });

    test('causes no render when its screen is hidden', async () => {
      const { openScreen, recordRender } = await renderApp();
      recordRender.mockClear();

      await openScreen(screenName);

      expect(recordRender).not.toHaveBeenCalled();
    });
  });
});
