import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Folder from 'lucide-react-native/icons/folder';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { Artwork } from '../../components/Artwork';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MoveFeedsSheet } from '../../components/MoveFeedsSheet';
import { RenameFeedDialog } from '../../components/RenameFeedDialog';
import { RowLayout } from '../../components/RowLayout';
import { describeFeedError } from '../../feeds/feedError';
import { useServices } from '../../hooks/useServices';
import { useSources } from '../../hooks/useSources';
import type { Feed } from '../../types';

export function FeedDetailsCard({ feed }: { feed: Feed }): ReactNode {
  const { notices } = useServices();
  const folder = useSources().data?.folders.find(({ id }) => id === feed.folderId);
  const [openDialog, setOpenDialog] = useState<'rename' | 'move' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const { mutate: copyAddress } = useMutation({
    mutationFn: () => setStringAsync(feed.url),
    onSuccess: () => notices.showNotice('Address copied'),
  });

  return (
    <>
      <Card>
        <RowLayout
          title={feed.title}
          subtitle={describeFeedError(feed) ?? undefined}
          subtitleColor="error"
          leading={<Artwork name={feed.title} imageUrl={feed.imageUrl} size={40} />}
          trailing={
            <IconButton
              icon={Pencil}
              label="Rename"
              color="onSurfaceVariant"
              onPress={() => setOpenDialog('rename')}
            />
          }
        />
        <RowLayout
          icon={Link}
          title="Address"
          subtitle={feed.url}
          trailing={
            <IconButton
              icon={Copy}
              label="Copy address"
              color="onSurfaceVariant"
              onPress={copyAddress}
            />
          }
        />
        <ListRow
          icon={Folder}
          title="Folder"
          subtitle={folder?.name ?? 'No folder'}
          onPress={() => setOpenDialog('move')}
        />
      </Card>
      {openDialog === 'rename' && <RenameFeedDialog feed={feed} onClose={closeDialog} />}
      {openDialog === 'move' && <MoveFeedsSheet feeds={[feed]} onClose={closeDialog} />}
    </>
  );
}
