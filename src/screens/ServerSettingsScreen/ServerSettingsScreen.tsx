import CircleCheck from 'lucide-react-native/icons/circle-check';
import ServerOff from 'lucide-react-native/icons/server-off';
import { type ReactNode, useState } from 'react';
import { AppBar } from '../../components/AppBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useCommand } from '../../queries/useCommand';
import { useIsOnline } from '../../queries/useIsOnline';
import { UNKNOWN_SERVER_URL } from '../../stores/settingsStore';
import { parseTypedUrl } from '../../utils/urls';
import { getUserMessage, UserError } from '../../utils/userError';

export function ServerSettingsScreen(): ReactNode {
  const { checkServer, serverUrl: defaultUrl } = useServices();
  const [customUrl, setCustomUrl] = useSetting('serverUrl');
  const savedAddress = customUrl ?? defaultUrl ?? '';
  const [address, setAddress] = useState(savedAddress);
  const isOnline = useIsOnline();
  const connection = useCommand({ mutationFn: testAndSave, meta: { rendersError: true } });

  async function testAndSave(): Promise<void> {
    const url = parseTypedUrl(address)?.replace(/\/$/, '');
    if (!url) throw new UserError('Enter an address that starts with http or https.');
    if (!isOnline) throw new UserError('You’re offline. Connect to test this address.');
    await checkServer(url);
    setCustomUrl(url === defaultUrl ? null : url);
    setAddress(url);
  }

  function changeAddress(value: string): void {
    setAddress(value);
    connection.reset();
  }

  function restoreDefault(): void {
    setCustomUrl(null);
    changeAddress(defaultUrl ?? '');
  }

  return (
    <Screen>
      <AppBar title="Server" />
      <ScrollColumn>
        <Text color="onSurfaceVariant">
          The server fetches full text, and provides search, online voices, online translation and
          summaries. Without it, Earshot still refreshes your sources and reads them aloud.
        </Text>
        {customUrl === UNKNOWN_SERVER_URL && (
          <Banner
            icon={ServerOff}
            title="No server is in use"
            detail="Enter your own server’s address, or reset to the default"
          />
        )}
        <TextField
          label="Server address"
          placeholder="https://earshot.example.com"
          hint={
            address.startsWith('http:')
              ? 'This address isn’t encrypted. Summaries need https.'
              : undefined
          }
          errorMessage={connection.error && getUserMessage(connection.error)}
          value={address}
          onChangeText={changeAddress}
          onSubmitEditing={() => connection.mutate()}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {connection.isSuccess && (
          <Banner icon={CircleCheck} title="Connected" detail="Earshot uses this server" />
        )}
        <Button
          label="Test and save"
          isLoading={connection.isPending}
          onPress={connection.mutate}
        />
        {customUrl !== null && (
          <Button variant="text" label="Reset to default" onPress={restoreDefault} />
        )}
      </ScrollColumn>
      <DiscardGuard isActive={address !== savedAddress} />
    </Screen>
  );
}
