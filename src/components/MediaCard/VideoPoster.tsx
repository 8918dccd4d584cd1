import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './MediaCard.styles';

interface VideoPosterProps {
  imageUrl: string | null;
  providerName: string;
  onPress: () => void;
}

export function VideoPoster({ imageUrl, providerName, onPress }: VideoPosterProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      kind="card"
      aria-label={`Watch video from ${providerName}`}
      onPress={onPress}
      style={[styles.video, styles.poster]}
    >
      <Image source={imageUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <View style={styles.playBadge}>
        <Icon icon={Play} color="background" isFilled />
      </View>
    </Touchable>
  );
}
