import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { formatTimecode } from '../../playback/formatPlayback';
import { selectIsAudio } from '../../playback/playbackStore';
import { Slider } from '../Slider';
import { Text } from '../Text';
import { useStyles } from './PlayerSheet.styles';

const SCREEN_READER_STEP_SEC = 30;

export function Scrubber(): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const positionSec = usePlaybackState((state) => Math.floor(state.positionSec));
  const durationSec = usePlaybackState((state) => state.durationSec);
  // An episode keeps its own timeline, which its chapters and show notes refer to.
  const timeScale = usePlaybackState((state) => (selectIsAudio(state) ? 1 : 1 / state.speed));
  const [drag, setDrag] = useState<{ startSec: number; currentSec: number } | null>(null);
  const shownSec = drag?.currentSec ?? positionSec;

  function finishDrag(targetSec: number): void {
    playback.seekToTime(targetSec);
    setDrag(null);
  }

  return (
    <View>
      <Slider
        label="Position"
        valueText={formatTimecode(shownSec * timeScale)}
        // A value that followed playback during a drag would pull the thumb from under the finger.
        value={drag?.startSec ?? positionSec}
        minimumValue={0}
        maximumValue={Math.max(durationSec, positionSec, 1)}
        screenReaderStep={SCREEN_READER_STEP_SEC}
        onSlidingStart={() => setDrag({ startSec: positionSec, currentSec: positionSec })}
        onValueChange={(currentSec) => setDrag((current) => current && { ...current, currentSec })}
        onSlidingComplete={finishDrag}
      />
      <View style={styles.spreadRow}>
        <Text variant="numeric" color="onSurfaceVariant">
          {formatTimecode(shownSec * timeScale)}
        </Text>
        {durationSec > 0 && (
          <Text variant="numeric" color="onSurfaceVariant">
            −{formatTimecode(Math.max(0, durationSec - shownSec) * timeScale)}
          </Text>
        )}
      </View>
    </View>
  );
}
