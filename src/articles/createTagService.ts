import type { CoreServices } from '../core/createCoreServices';
import {
  addArticleTag,
  deleteTag,
  listTags,
  removeArticleTag,
  upsertTag,
} from '../database/repositories/tagRepository';
import type { Tag } from '../types';
import { validateName } from '../utils/validateName';

export interface TagService {
  /** Creates a tag or, with `tag.id`, updates it. Rejects with a `UserError` for an invalid name. */
  saveTag(tag: { id?: number; name: string; color: string }): Promise<Tag>;
  deleteTag(id: number): Promise<void>;
  setArticleTagged(articleId: number, tagId: number, isTagged: boolean): Promise<void>;
}

const MAX_TAG_NAME_LENGTH = 30;

export function createTagService({ database }: Pick<CoreServices, 'database'>): TagService {
  return {
    async saveTag(tag) {
      const otherTags = (await listTags(database)).filter(({ id }) => id !== tag.id);
      const name = validateName(tag.name, {
        maxLength: MAX_TAG_NAME_LENGTH,
        existingNames: otherTags.map((otherTag) => otherTag.name),
      });
      return upsertTag(database, { ...tag, name });
    },
    deleteTag: (id) => deleteTag(database, id),
    setArticleTagged: (articleId, tagId, isTagged) =>
      isTagged
        ? addArticleTag(database, articleId, tagId)
        : removeArticleTag(database, articleId, tagId),
  };
}
