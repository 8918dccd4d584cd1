import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import {
  addArticleTag,
  listArticleTagIds,
  removeArticleTag,
} from '../../database/repositories/tagRepository';
import { articleTags, tags } from '../../database/schema';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { ListRow } from '../ListRow';
import { TagDialog } from '../TagDialog';
import { TagSheet } from '../TagSheet';

interface ArticleTagSheetProps {
  articleId: number;
  onClose: () => void;
}

export function ArticleTagSheet({ articleId, onClose }: ArticleTagSheetProps): ReactNode {
  const { database } = useServices();
  const [isCreatingTag, setIsCreatingTag] = useState(false);
  const { data: tagIds = [] } = useDatabaseQuery({
    key: ['articleTagIds', articleId],
    tables: [articleTags, tags],
    query: () => listArticleTagIds(database, articleId),
  });
  const { mutate: toggleTag } = useMutation({
    mutationFn: (tagId: number) =>
      tagIds.includes(tagId)
        ? removeArticleTag(database, articleId, tagId)
        : addArticleTag(database, articleId, tagId),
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
