import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatSpeed } from '../../playback/formatPlayback';
import { normalizeSpeed, VOICE_PREF_RANGES } from '../../speech/voiceStore';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { LiveText } from '../LiveText';
import { Sheet } from '../Sheet';
import { styles } from './SpeedSheet.styles';

export interface SpeedSheetProps {
  title: string;
  speed: number;
  onChange: (speed: number) => void;
  onClose: () => void;
}

const PRESET_SPEEDS = [0.8, 1, 1.2, 1.5, 2];

export function SpeedSheet({ title, speed, onChange, onClose }: SpeedSheetProps): ReactNode {
  const { minimum, maximum, step } = VOICE_PREF_RANGES.speed;
  return (
    <Sheet title={title} layout="padded" onClose={onClose}>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label="Slower"
          isDisabled={speed <= minimum}
          onPress={() => onChange(normalizeSpeed(speed - step))}
        />
        <LiveText variant="display" style={styles.speed}>
          {formatSpeed(speed)}
        </LiveText>
        <IconButton
          icon={Plus}
          label="Faster"
          isDisabled={speed >= maximum}
          onPress={() => onChange(normalizeSpeed(speed + step))}
        />
      </View>
      <View role="radiogroup" aria-label="Common speeds" style={styles.row}>
        {PRESET_SPEEDS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={formatSpeed(preset)}
            isSelected={preset === speed}
            onPress={() => onChange(preset)}
          />
        ))}
      </View>
    </Sheet>
  );
}
