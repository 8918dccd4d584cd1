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

export function ArticleStatus({ article }: { article: ArticleListItem }): ReactNode {
  const styles = useStyles();
  const duration = useListeningTime(article);
  const isCurrent = useIsCurrentItem({ refType: 'article', refId: article.id });
  const isPlaying = usePlaybackState((state) => isCurrent && selectIsPlaying(state));

  return (
    <View style={styles.status}>
      {isPlaying ? (
        <IconLabel icon={AudioLines} label="Playing" color="primary" />
      ) : (
        <>
          {article.videoOnly && <IconLabel icon={Video} label="Video" />}
          {duration !== null && <IconLabel icon={Headphones} label={duration} />}
          {article.isQueued && <IconLabel icon={ListMusic} label="In Playlist" />}
        </>
      )}
      {article.saved && <Icon icon={Bookmark} size={13} color="primary" isFilled />}
    </View>
  );
}
