import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../theme';
import { styles } from './Transcript.styles';

/** Fades the last lines into the sheet, as a cue that the text continues. */
export function BottomFade(): ReactNode {
  const { surface } = useColors();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="transcriptFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={surface} stopOpacity={0} />
            <Stop offset="1" stopColor={surface} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#transcriptFade)" />
      </Svg>
    </View>
  );
}
