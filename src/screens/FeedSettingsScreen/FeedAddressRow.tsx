import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { RowLayout } from '../../components/RowLayout';
import { hasEditableUrl } from '../../feeds/storing/changeFeedUrl';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import type { Feed } from '../../types';
import { hasLogin, removeLogins } from '../../utils/urlLogins';
import { EditAddressButton } from './EditAddressButton';

/** Shows and copies the address without a private feed's login. */
export function FeedAddressRow({ feed }: { feed: Feed }): ReactNode {
  const { notices } = useServices();
  const publicUrl = removeLogins(feed.url);
  const { mutate: copyAddress } = useCommand({
    mutationFn: () => setStringAsync(publicUrl),
    onSuccess: () => notices.showNotice('Address copied'),
  });
  return (
    <RowLayout
      icon={Link}
      title={hasLogin(feed.url) ? 'Address, without your login' : 'Address'}
      subtitle={publicUrl}
      accessory={
        <>
          <IconButton
            icon={Copy}
            label="Copy address"
            color="onSurfaceVariant"
            onPress={copyAddress}
          />
          {hasEditableUrl(feed) && <EditAddressButton feed={feed} />}
        </>
      }
    />
  );
}
