import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { OverflowMenu } from '../../components/OverflowMenu';
import { TagDialog } from '../../components/TagDialog';
import { TagSwatch } from '../../components/TagSwatch';
import type { TagWithCount } from '../../database/repositories/tagRepository';
import { useOpenArticleList } from '../../hooks/useOpenArticleList';
import { useServices } from '../../hooks/useServices';
import { formatArticleCount } from '../../utils/formatting';

export function TagRow({ tag }: { tag: TagWithCount }): ReactNode {
  const { tags } = useServices();
  const openArticleList = useOpenArticleList();
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      <ListRow
        title={tag.name}
        subtitle={formatArticleCount(tag.articleCount)}
        leading={<TagSwatch color={tag.color} />}
        trailing={null}
        onPress={() => openArticleList({ view: 'all', tagIds: [tag.id] })}
        accessory={
          <OverflowMenu
            label={`Options for ${tag.name}`}
            color="onSurfaceVariant"
            items={[
              { label: 'Edit', icon: Pencil, onPress: () => setOpenDialog('edit') },
              {
                label: 'Delete',
                icon: Trash,
                isDestructive: true,
                onPress: () => setOpenDialog('delete'),
              },
            ]}
          />
        }
      />
      {openDialog === 'edit' && <TagDialog tag={tag} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={`Delete “${tag.name}”?`}
          message="The tag comes off its stories. The stories stay."
          confirmLabel="Delete"
          onConfirm={() => tags.deleteTag(tag.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
