import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Headphones from 'lucide-react-native/icons/headphones';
import ListMusic from 'lucide-react-native/icons/list-music';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleListItem } from '../../database/repositories/articleRepository';
import { useIsCurrentItem } from '../../hooks/useIsCurrentItem';
import { useListeningTime } from '../../hooks/useListeningTime';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { selectIsPlaying } from '../../playback/playbackStore';
import { Icon } from '../Icon';
import { IconLabel } from '../IconLabel';
import { useStyles } from './ArticleRow.styles';

interface ArticleStatusProps {
  article: ArticleListItem;
  /** Whether the status shares a line with the source, and so has to be short. */
  isInline?: boolean;
}

export function ArticleStatus({ article, isInline = false }: ArticleStatusProps): ReactNode {
  const styles = useStyles();
  const duration = useListeningTime(article);
  const isCurrent = useIsCurrentItem({ refType: 'article', refId: article.id });
  const isPlaying = usePlaybackState((state) => isCurrent && selectIsPlaying(state));

  return (
    <View style={[styles.status, isInline && styles.inlineStatus]}>
      {isPlaying ? (
        <IconLabel icon={AudioLines} label="Playing" color="primary" />
      ) : (
        <>
          {article.videoOnly && <IconLabel icon={Video} label="Video" />}
          {duration !== null && <IconLabel icon={Headphones} label={duration} />}
          {article.isQueued && !isInline && <IconLabel icon={ListMusic} label="In Playlist" />}
          {article.isQueued && isInline && <Icon icon={ListMusic} size={13} color="primary" />}
        </>
      )}
      {article.saved && <Icon icon={Bookmark} size={13} color="primary" isFilled />}
    </View>
  );
}
