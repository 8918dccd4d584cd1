import { useNavigation, useRoute } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FileText from 'lucide-react-native/icons/file-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListStart from 'lucide-react-native/icons/list-start';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Newspaper from 'lucide-react-native/icons/newspaper';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { useIsCurrentItem } from '../../hooks/useIsCurrentItem';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { useAppendToQueue, useInsertNext } from '../../queries/queueQueries';
import { useCommand } from '../../queries/useCommand';
import { ConfirmDialog } from '../ConfirmDialog';
import { type MenuItem, OverflowMenu } from '../OverflowMenu';
import { ArticleTagSheet } from './ArticleTagSheet';
import { useArticleActions } from './useArticleActions';
import type { FullTextState } from './useFullText';
import type { ListNavigation } from './useListNavigation';

export interface ReaderMenuProps {
  article: ArticleDetail;
  fullText: FullTextState;
  listNavigation: ListNavigation | null;
  isStandardView: boolean;
  onToggleView: () => void;
}

export function ReaderMenu({
  article,
  fullText,
  listNavigation,
  isStandardView,
  onToggleView,
}: ReaderMenuProps): ReactNode {
  const { id, feed, read } = article;
  const navigation = useNavigation();
  const route = useRoute();
  const { articles, library } = useServices();
  const queueItems = useAppendToQueue();
  const insertNext = useInsertNext();
  const itemRef = { refType: 'article', refId: id } as const;
  const isCurrent = useIsCurrentItem(itemRef);
  const [overlay, setOverlay] = useState<'tags' | 'deletion' | null>(null);
  const articleActions = useArticleActions(article, () => setOverlay('tags'));
  // The bottom bar may be showing that item, in place of the actions that the menu then has.
  const hasOtherItem = usePlaybackState(({ currentItem }) => currentItem !== null && !isCurrent);
  const { mutate: toggleRead } = useCommand({
    mutationFn: () => articles.setRead([id], !read),
  });

  function closeOverlay(): void {
    setOverlay(null);
  }

  async function deleteArticle(): Promise<void> {
    if (route.name === 'Reader') navigation.goBack();
    await library.deleteArticle(id);
  }

  const items: (MenuItem | false)[] = [
    ...(hasOtherItem ? (listNavigation?.actions ?? []) : []),
    hasOtherItem && {
      label: 'Add to Playlist',
      icon: ListPlus,
      onPress: () => queueItems([itemRef]),
    },
    !isCurrent && { label: 'Play next', icon: ListStart, onPress: () => insertNext(itemRef) },
    isStandardView
      ? { label: 'Enhanced view', icon: Newspaper, onPress: onToggleView }
      : { label: 'Standard view', icon: FileText, onPress: onToggleView },
    ...articleActions,
    isStandardView &&
      fullText.switchAction !== null && { ...fullText.switchAction, icon: ArrowLeftRight },
    article.content.fullHtml !== null && {
      label: 'Fetch the page again',
      icon: RefreshCw,
      onPress: fullText.refetchPage,
    },
    {
      label: 'Voice settings',
      icon: MicVocal,
      onPress: () => navigation.navigate('VoiceSettings'),
    },
    read
      ? { label: 'Mark unread', icon: CircleDot, onPress: toggleRead }
      : { label: 'Mark read', icon: Check, onPress: toggleRead },
    feed.kind === 'manual' && {
      label: 'Delete story',
      icon: Trash,
      isDestructive: true,
      onPress: () => setOverlay('deletion'),
    },
  ];

  return (
    <>
      <OverflowMenu label="Story options" items={items.filter((item) => item !== false)} />
      {overlay === 'tags' && <ArticleTagSheet articleId={id} onClose={closeOverlay} />}
      {overlay === 'deletion' && (
        <ConfirmDialog
          title="Delete this story?"
          message="It will also leave Saved and your Playlist."
          confirmLabel="Delete"
          onConfirm={deleteArticle}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
