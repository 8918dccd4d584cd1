import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { ACCENT_COLORS } from '../../theme';
import { styles } from './Artwork.styles';

interface MonogramProps {
  name: string;
  size: number;
  cornerRadius: number;
}

const BACKGROUND_COLORS = Object.values(ACCENT_COLORS);
const MIN_COVER_SIZE = 96;

export function selectBackgroundColor(name: string): string | undefined {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return BACKGROUND_COLORS[hash % BACKGROUND_COLORS.length];
}

function getInitial(name: string): string | undefined {
  return /[\p{L}\p{N}]/u.exec(name.replace(/^the /i, ''))?.[0].toUpperCase();
}

/** The initial of `name` or, from `MIN_COVER_SIZE`, all of it. */
export function Monogram({ name, size, cornerRadius }: MonogramProps): ReactNode {
  const squareStyle = {
    width: size,
    height: size,
    borderRadius: cornerRadius,
    backgroundColor: selectBackgroundColor(name),
  };

  if (size >= MIN_COVER_SIZE) {
    const fontStyle = { fontSize: size * 0.15, lineHeight: size * 0.18 };
    return (
      <View aria-hidden style={[styles.cover, squareStyle, { padding: size * 0.08 }]}>
        <Text allowFontScaling={false} numberOfLines={4} style={[styles.name, fontStyle]}>
          {name}
        </Text>
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.monogram, squareStyle]}>
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.54 }]}>
        {getInitial(name)}
      </Text>
    </View>
  );
}
