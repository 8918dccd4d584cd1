import { useMutation } from '@tanstack/react-query';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePlayback } from '../../hooks/usePlayback';
import { useServices } from '../../hooks/useServices';
import { selectProgress } from '../../stores/playbackStore';
import type { QueueRef } from '../../types';
import { IconButton } from '../IconButton';
import { NextButton } from '../NextButton';
import { PlayButton } from '../PlayButton';
import { ProgressBar } from '../ProgressBar';
import { SeekButton } from '../SeekButton';
import { SpeedControl } from '../SpeedControl';
import { selectCurrentArticleId } from './articleSelectors';
import { useStyles } from './Reader.styles';

const PLAY_BUTTON_SIZE = 56;

/** The transport while the article is the queue's current item; otherwise Play and queueing. */
export function ReaderControls({ articleId }: { articleId: number }): ReactNode {
  const styles = useStyles();
  const { notices, playback } = useServices();
  const isCurrent = usePlayback((state) => selectCurrentArticleId(state) === articleId);
  const progress = usePlayback((state) => (isCurrent ? selectProgress(state) : 0));
  const refs: QueueRef[] = [{ refType: 'article', refId: articleId }];
  const { mutate: playArticle } = useMutation({ mutationFn: () => playback.playItems(refs) });
  const { mutate: queueArticle } = useMutation({
    mutationFn: () => playback.appendItems(refs),
    onSuccess: (count) => notices.showNotice(count > 0 ? 'Added to Playlist' : 'Already in Playlist'),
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
          {isCurrent ? <PlayButton size={PLAY_BUTTON_SIZE} /> : <PlayButton size={PLAY_BUTTON_SIZE} isPlaying={false} onPress={playArticle} />}
        </View>
        <View style={styles.control}>{isCurrent && <SeekButton direction={1} />}</View>
        <View style={styles.control}>
          {isCurrent ? <NextButton /> : <IconButton icon={ListPlus} label="Add to Playlist" onPress={queueArticle} />}
        </View>
      </View>
    </SafeAreaView>
  );
}
