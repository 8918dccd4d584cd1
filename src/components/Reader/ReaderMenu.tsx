import { useNavigation, useRoute } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import ListStart from 'lucide-react-native/icons/list-start';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Newspaper from 'lucide-react-native/icons/newspaper';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import type { ArticleDetail } from '../../database/repositories/articleRepository';
import { useIsCurrentItem } from '../../hooks/useIsCurrentItem';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useServices } from '../../hooks/useServices';
import { useQueueEdits } from '../../queries/queueQueries';
import { useCommand } from '../../queries/useCommand';
import { ConfirmDialog } from '../ConfirmDialog';
import { type MenuItem, OverflowMenu } from '../OverflowMenu';
import { Sheet } from '../Sheet';
import { TextSizeControl } from '../TextSizeControl';
import { ArticleTagSheet } from './ArticleTagSheet';
import type { FullTextState } from './useFullText';

export interface ReaderMenuProps {
  article: ArticleDetail;
  fullText: FullTextState;
  isStandardView: boolean;
  onToggleView: () => void;
}

export function ReaderMenu({
  article,
  fullText,
  isStandardView,
  onToggleView,
}: ReaderMenuProps): ReactNode {
  const { id, feed, read, url } = article;
  const navigation = useNavigation();
  const route = useRoute();
  const { articles, library } = useServices();
  const openLink = useOpenLink();
  const { insertNext } = useQueueEdits();
  const itemRef = { refType: 'article', refId: id } as const;
  const isCurrent = useIsCurrentItem(itemRef);
  const [overlay, setOverlay] = useState<'textSize' | 'tags' | 'deletion' | null>(null);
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
    !isCurrent && { label: 'Play next', icon: ListStart, onPress: () => insertNext(itemRef) },
    isStandardView
      ? { label: 'Enhanced view', icon: Newspaper, onPress: onToggleView }
      : { label: 'Standard view', icon: FileText, onPress: onToggleView },
    url !== null && { label: 'Open original', icon: ExternalLink, onPress: () => openLink(url) },
    article.content.fullHtml !== null && {
      label: 'Fetch the page again',
      icon: RefreshCw,
      onPress: fullText.refetchPage,
    },
    { label: 'Text size', icon: ALargeSmall, onPress: () => setOverlay('textSize') },
    {
      label: 'Voice settings',
      icon: MicVocal,
      onPress: () => navigation.navigate('VoiceSettings'),
    },
    { label: 'Tags', icon: Tag, onPress: () => setOverlay('tags') },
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
      {overlay === 'textSize' && (
        <Sheet title="Reading" layout="padded" onClose={closeOverlay}>
          <TextSizeControl />
        </Sheet>
      )}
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
