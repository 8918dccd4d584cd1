import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import Tag from 'lucide-react-native/icons/tag';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import type { MenuItem } from '../OverflowMenu';

/** Lists the actions that both the menu and the end of an article offer. */
export function useArticleActions({ title, url }: ArticleDetail, openTags: () => void): MenuItem[] {
  const { shareText } = useServices();
  const openLink = useOpenLink();
  const { mutate: shareArticle } = useCommand({ mutationFn: () => shareText(`${title}\n${url}`) });
  const tagAction = { label: 'Tags', icon: Tag, onPress: openTags };
  if (url === null) return [tagAction];
  return [
    { label: 'Share', icon: Share2, onPress: shareArticle },
    tagAction,
    { label: 'Open original', icon: ExternalLink, onPress: () => openLink(url) },
  ];
}
