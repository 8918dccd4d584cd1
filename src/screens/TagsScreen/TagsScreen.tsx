import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactNode, useState } from 'react';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { TagDialog } from '../../components/TagDialog';
import { useTagsQuery } from '../../queries/tagQueries';
import { TagRow } from './TagRow';

export function TagsScreen(): ReactNode {
  const tagsQuery = useTagsQuery();
  const [isCreatingTag, setIsCreatingTag] = useState(false);
  const newTagAction = { label: 'New tag', icon: Plus, onPress: () => setIsCreatingTag(true) };

  return (
    <Screen>
      <AppBar title="Tags">
        {Boolean(tagsQuery.data?.length) && <IconButton {...newTagAction} />}
      </AppBar>
      <ScrollColumn>
        <QueryContent query={tagsQuery} skeleton={<ListSkeleton layout="listRow" />}>
          {(tags) =>
            tags.length === 0 ? (
              <EmptyState
                icon={Tags}
                title="No tags yet"
                message="Tag stories in the Reader, then filter Home by one tag or several."
                action={newTagAction}
              />
            ) : (
              <Card>
                {tags.map((tag) => (
                  <TagRow key={tag.id} tag={tag} />
                ))}
              </Card>
            )
          }
        </QueryContent>
      </ScrollColumn>
      {isCreatingTag && <TagDialog onClose={() => setIsCreatingTag(false)} />}
    </Screen>
  );
}
