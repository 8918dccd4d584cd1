import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useArticleTagIdsQuery } from '../../queries/tagQueries';
import { useCommand } from '../../queries/useCommand';
import { ListRow } from '../ListRow';
import { TagDialog } from '../TagDialog';
import { TagSheet } from '../TagSheet';

interface ArticleTagSheetProps {
  articleId: number;
  onClose: () => void;
}

export function ArticleTagSheet({ articleId, onClose }: ArticleTagSheetProps): ReactNode {
  const { tags } = useServices();
  const [isCreatingTag, setIsCreatingTag] = useState(false);
  const { data: tagIds = [] } = useArticleTagIdsQuery(articleId);
  const { mutate: toggleTag } = useCommand({
    mutationFn: (tagId: number) => tags.setArticleTagged(articleId, tagId, !tagIds.includes(tagId)),
  });

  return (
    <>
      <TagSheet title="Tags" selectedTagIds={tagIds} onToggleTag={toggleTag} onClose={onClose}>
        <ListRow
          icon={Plus}
          title="New tag"
          trailing={null}
          onPress={() => setIsCreatingTag(true)}
        />
      </TagSheet>
      {isCreatingTag && (
        <TagDialog onSaved={(tag) => toggleTag(tag.id)} onClose={() => setIsCreatingTag(false)} />
      )}
    </>
  );
}
