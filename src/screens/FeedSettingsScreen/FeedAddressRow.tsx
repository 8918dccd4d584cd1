import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { RowLayout } from '../../components/RowLayout';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { hasLogin, removeLogins } from '../../utils/urlLogins';

/** Shows and copies `url` without a private feed's login. */
export function FeedAddressRow({ url }: { url: string }): ReactNode {
  const { notices } = useServices();
  const publicUrl = removeLogins(url);
  const { mutate: copyAddress } = useCommand({
    mutationFn: () => setStringAsync(publicUrl),
    onSuccess: () => notices.showNotice('Address copied'),
  });
  return (
    <RowLayout
      icon={Link}
      title={hasLogin(url) ? 'Address, without your login' : 'Address'}
      subtitle={publicUrl}
      accessory={
        <IconButton
          icon={Copy}
          label="Copy address"
          color="onSurfaceVariant"
          onPress={copyAddress}
        />
      }
    />
  );
}
