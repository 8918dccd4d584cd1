import Folder from 'lucide-react-native/icons/folder';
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
import { isSyntheticUrl } from '../../feeds/syntheticUrls';
import { useHasArticles } from '../../queries/feedQueries';
import { useFoldersQuery } from '../../queries/folderQueries';
import type { Feed } from '../../types';
import { FeedAddressRow } from './FeedAddressRow';
import { ShowOnHomeRow } from './ShowOnHomeRow';
import { TextSourceRow } from './TextSourceRow';

export function FeedDetailsCard({ feed }: { feed: Feed }): ReactNode {
  const folder = useFoldersQuery().data?.find(({ id }) => id === feed.folderId);
  const hasArticles = useHasArticles(feed);
  const [openDialog, setOpenDialog] = useState<'rename' | 'move' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      <Card>
        <RowLayout
          title={feed.title}
          subtitle={describeFeedError(feed) ?? undefined}
          subtitleColor="error"
          leading={<Artwork name={feed.title} imageUrl={feed.imageUrl} size={40} />}
          accessory={
            <IconButton
              icon={Pencil}
              label="Rename"
              color="onSurfaceVariant"
              onPress={() => setOpenDialog('rename')}
            />
          }
        />
        {!isSyntheticUrl(feed.url) && <FeedAddressRow feed={feed} />}
        <ListRow
          icon={Folder}
          title="Folder"
          subtitle={folder?.name ?? 'No folder'}
          onPress={() => setOpenDialog('move')}
        />
        {feed.kind !== 'channel' && <TextSourceRow feed={feed} />}
        {hasArticles && <ShowOnHomeRow feed={feed} />}
      </Card>
      {openDialog === 'rename' && <RenameFeedDialog feed={feed} onClose={closeDialog} />}
      {openDialog === 'move' && <MoveFeedsSheet feeds={[feed]} onClose={closeDialog} />}
    </>
  );
}
