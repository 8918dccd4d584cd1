import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { ServicesContext } from '../../src/queries/servicesContext';
import { VoiceGroup } from '../../src/screens/VoiceSettingsScreen/VoiceGroup';
import { UserError } from '../../src/utils/userError';
import { createPlaybackFixture } from '../support/createPlaybackFixture';

jest.useFakeTimers({ advanceTimers: true });

test('shows the failure of the server with the network voices of the device', async () => {
  const { app, speech } = await createPlaybackFixture();
  const listVoices = (listName) =>
    listName === 'online'
      ? Promise.reject(new UserError('Unreachable'))
      : speech.listVoices(listName);
  const client = new QueryClient({ defaultOptions: { queries: { retry: false } } });

  render(
    <QueryClientProvider client={client}>
      <ServicesContext value={{ ...app, speech: { ...speech, listVoices } }}>
        <VoiceGroup source="online" query="" currentVoice={null} />
      </ServicesContext>
    </QueryClientProvider>,
  );

  expect(await screen.findByText('Unreachable')).toBeVisible();
  expect(await screen.findByText('English (UK) online 1')).toBeVisible();
});
