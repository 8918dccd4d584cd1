import { useMutation } from '@tanstack/react-query';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { markAllRead } from '../../articles/markAllRead';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useServices } from '../../hooks/useServices';
import type { Action } from '../../types';

/** Returns the menu item that marks a feed or a folder read, unless nothing in it is unread. */
export function useMarkAllReadItem(
  scope: Pick<ArticleFilter, 'feedId' | 'folderId'>,
  unreadCount: number,
): Required<Action> | undefined {
  const services = useServices();
  const { mutate } = useMutation({
    mutationFn: () => markAllRead(services, { ...scope, view: 'unread' }),
  });
  return unreadCount > 0
    ? { label: 'Mark all read', icon: CheckCheck, onPress: mutate }
    : undefined;
}
