import type { UseQueryResult } from '@tanstack/react-query';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePlayEpisodeFrom } from '../../hooks/usePlayEpisodeFrom';
import type { PlaybackState } from '../../playback/playbackStore';
import {
  type EpisodeTranscript,
  findSentenceAtTime,
  type TimedSentence,
} from '../../podcasts/transcripts/episodeTranscript';
import { TYPOGRAPHY } from '../../theme';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { NarratedList } from '../NarratedList';
import { TextSkeleton } from '../Reader/TextSkeleton';
import { BottomFade } from './BottomFade';
import { useStyles } from './PlayerSheet.styles';
import { useSettledWindowWidth } from './useSettledWindowWidth';

interface EpisodeTranscriptViewProps {
  episodeId: number;
  query: UseQueryResult<EpisodeTranscript | null>;
}

/** The publisher's transcript, which follows the audio. A press on a sentence plays from it. */
export function EpisodeTranscriptView({ episodeId, query }: EpisodeTranscriptViewProps): ReactNode {
  const styles = useStyles();
  const transcript = query.data;
  const playFrom = usePlayEpisodeFrom(episodeId);
  const playSentence = ({ startSec }: TimedSentence): void => playFrom(startSec);
  const selectSpokenRange = ({ positionSec }: PlaybackState): TimedSentence | null =>
    findSentenceAtTime(transcript?.sentences ?? [], positionSec);
  const windowWidth = useSettledWindowWidth();

  if (transcript) {
    return (
      <NarratedList
        key={windowWidth}
        blocks={transcript.blocks}
        blockLabels={transcript.speakers}
        sentences={transcript.sentences}
        fontSize={TYPOGRAPHY.transcript.fontSize}
        overlay={<BottomFade />}
        selectSpokenRange={selectSpokenRange}
        onPressSentence={playSentence}
      />
    );
  }
  if (query.isFetching) {
    return (
      <View style={[styles.content, styles.notes]}>
        <TextSkeleton label="Loading the transcript" />
      </View>
    );
  }
  return (
    <ScrollView>
      {query.isError ? (
        <ErrorState
          title="The transcript didn’t load"
          error={query.error}
          onRetry={() => query.refetch()}
        />
      ) : (
        <EmptyState
          icon={CaptionsOff}
          title="No transcript"
          message="The publisher offers no timed transcript of this episode."
        />
      )}
    </ScrollView>
  );
}
