import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { ACCENT_COLORS, RADII } from '../../theme';
import { Thumbnail } from '../Thumbnail';
import { styles } from './Artwork.styles';

interface ArtworkProps {
  /** The name of the feed or show, from which the monogram is made. */
  name: string;
  imageUrl: string | null | undefined;
  size: number;
}

const MONOGRAM_COLORS = Object.values(ACCENT_COLORS);

function selectMonogramColor(name: string): string | undefined {
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return MONOGRAM_COLORS[hash % MONOGRAM_COLORS.length];
}

/** A square icon or cover that becomes a monogram when its image is missing or fails. */
export function Artwork({ name, imageUrl, size }: ArtworkProps): ReactNode {
  const borderRadius = Math.min(RADII.thumbnail, size / 4);
  const initial = /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase();
  const monogram = (
    <View
      aria-hidden
      style={[
        styles.monogram,
        { width: size, height: size, borderRadius, backgroundColor: selectMonogramColor(name) },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.54 }]}>
        {initial}
      </Text>
    </View>
  );
  return (
    <Thumbnail imageUrl={imageUrl} size={size} cornerRadius={borderRadius} fallback={monogram} />
  );
}
