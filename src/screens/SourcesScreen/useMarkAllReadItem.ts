import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ArticleFilter, ArticleScope } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import type { Action } from '../../types';

/** Returns the menu item that marks a feed or a folder read, unless nothing in it is unread. */
export function useMarkAllReadItem(
  { feedIds, ...filter }: Pick<ArticleFilter & ArticleScope, 'feedId' | 'folderId' | 'feedIds'>,
  unreadCount: number,
): Required<Action> | undefined {
  const { articles } = useServices();
  const { mutate } = useCommand({
    mutationFn: () => articles.markAllRead({ ...filter, view: 'unread' }, { feedIds }),
  });
  return unreadCount > 0
    ? { label: 'Mark all read', icon: CheckCheck, onPress: mutate }
    : undefined;
}
