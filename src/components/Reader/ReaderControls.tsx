import { useMutation } from '@tanstack/react-query';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePlayback } from '../../hooks/usePlayback';
import { useQueueArticles } from '../../hooks/useQueueArticles';
import { useServices } from '../../hooks/useServices';
import { selectProgress } from '../../stores/playbackStore';
import { IconButton } from '../IconButton';
import { NextButton } from '../NextButton';
import { PlayButton } from '../PlayButton';
import { ProgressBar } from '../ProgressBar';
import { SeekButton } from '../SeekButton';
import { SpeedControl } from '../SpeedControl';
import { selectCurrentArticleId } from './articleSelectors';
import { useStyles } from './Reader.styles';

/** The transport while the article is the queue's current item; otherwise Play and queueing. */
export function ReaderControls({ articleId }: { articleId: number }): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const isCurrent = usePlayback((state) => selectCurrentArticleId(state) === articleId);
  const progress = usePlayback((state) => (isCurrent ? selectProgress(state) : 0));
  const queueArticles = useQueueArticles();
  const { mutate: playArticle } = useMutation({
    mutationFn: () => playback.playItems([{ refType: 'article', refId: articleId }]),
  });

  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <ProgressBar label="Listening progress" fraction={progress} style={styles.progress} />
      <View style={styles.controls}>
        <View style={styles.control}>
          <SpeedControl />
        </View>
        <View style={styles.control}>{isCurrent && <SeekButton direction={-1} />}</View>
        <View style={styles.control}>
          {isCurrent ? (
            <PlayButton size="medium" />
          ) : (
            <PlayButton size="medium" isPlaying={false} onPress={playArticle} />
          )}
        </View>
        <View style={styles.control}>{isCurrent && <SeekButton direction={1} />}</View>
        <View style={styles.control}>
          {isCurrent ? (
            <NextButton />
          ) : (
            <IconButton
              icon={ListPlus}
              label="Add to Playlist"
              onPress={() => queueArticles([articleId])}
            />
          )}
        </View>
      </View>
    </SafeAreaView>
  );
}
