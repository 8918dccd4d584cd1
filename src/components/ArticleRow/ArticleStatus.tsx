import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Headphones from 'lucide-react-native/icons/headphones';
import ListMusic from 'lucide-react-native/icons/list-music';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleListItem } from '../../database/repositories/articleRepository';
import { useIsCurrentItem } from '../../hooks/useIsCurrentItem';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useSpeechDuration } from '../../hooks/useSpeechDuration';
import { selectIsPlaying } from '../../playback/playbackStore';
import { Icon } from '../Icon';
import { IconLabel } from '../IconLabel';
import { useStyles } from './ArticleRow.styles';

/** Shorter feed text is probably an excerpt, whose duration says nothing about the article's. */
const MIN_COMPLETE_WORD_COUNT = 200;

export function ArticleStatus({ article }: { article: ArticleListItem }): ReactNode {
  const styles = useStyles();
  const duration = useSpeechDuration(article.wordCount);
  const isCurrent = useIsCurrentItem({ refType: 'article', refId: article.id });
  const isPlaying = usePlaybackState((state) => isCurrent && selectIsPlaying(state));
  const isLengthKnown =
    article.extractState === 'ok' || article.wordCount >= MIN_COMPLETE_WORD_COUNT;

  return (
    <View style={styles.status}>
      {isPlaying ? (
        <IconLabel icon={AudioLines} label="Playing" color="primary" />
      ) : (
        <>
          {article.videoOnly && <IconLabel icon={Video} label="Video" />}
          {!article.videoOnly && isLengthKnown && <IconLabel icon={Headphones} label={duration} />}
          {article.isQueued && <IconLabel icon={ListMusic} label="In Playlist" />}
        </>
      )}
      {article.saved && <Icon icon={Bookmark} size={13} color="primary" isFilled />}
    </View>
  );
}
