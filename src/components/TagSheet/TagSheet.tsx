import type { PropsWithChildren, ReactNode } from 'react';
import { useTagsQuery } from '../../queries/tagQueries';
import { ChoiceRow } from '../ChoiceRow';
import { QueryContent } from '../QueryContent';
import { Sheet } from '../Sheet';
import { TagSwatch } from '../TagSwatch';

interface TagSheetProps extends PropsWithChildren {
  title: string;
  selectedTagIds: number[];
  onToggleTag: (tagId: number) => void;
  onClose: () => void;
}

/** A checklist of all tags. `children` follow it. */
export function TagSheet({
  title,
  selectedTagIds,
  onToggleTag,
  onClose,
  children,
}: TagSheetProps): ReactNode {
  const tagsQuery = useTagsQuery();
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryContent query={tagsQuery} skeleton={null}>
        {(tags) =>
          tags.map((tag) => (
            <ChoiceRow
              key={tag.id}
              role="checkbox"
              title={tag.name}
              leading={<TagSwatch color={tag.color} />}
              isSelected={selectedTagIds.includes(tag.id)}
              onPress={() => onToggleTag(tag.id)}
            />
          ))
        }
      </QueryContent>
      {children}
    </Sheet>
  );
}
