import SkipBack from 'lucide-react-native/icons/skip-back';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { IconButton } from '../IconButton';
import { NextButton } from '../NextButton';
import { PlayButton } from '../PlayButton';
import { SeekButton } from '../SeekButton';
import { useStyles } from './PlayerSheet.styles';

export function TransportControls(): ReactNode {
  const { playback } = useServices();
  return (
    <View style={useStyles().spreadRow}>
      <IconButton icon={SkipBack} label="Previous" isFilled onPress={playback.skipToPrevious} />
      <SeekButton direction={-1} />
      <PlayButton size="large" />
      <SeekButton direction={1} />
      <NextButton />
    </View>
  );
}
