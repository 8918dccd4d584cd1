import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getShow } from '../../src/database/repositories/showRepository';
import { ServicesContext } from '../../src/queries/servicesContext';
import { ResumeButton } from '../../src/screens/ShowDetailScreen/ResumeButton';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

jest.useFakeTimers({ advanceTimers: true });

test('plays the episode that its show would resume', async () => {
  const { app, addEpisode } = await createPlaybackFixture();
  await addEpisode('Glacier');
  const show = await getShow(app.database, 1);
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ServicesContext value={app}>
        <NavigationContainer>
          <ResumeButton show={show} />
        </NavigationContainer>
      </ServicesContext>
    </QueryClientProvider>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Play latest' }));

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
