import { uniqBy } from 'es-toolkit/array';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleImage } from '../../articles/blocks';
import { useIsOnline } from '../../queries/useIsOnline';
import { Caption } from '../Caption';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useStyles } from './Gallery.styles';

/** Stands in for `images` that did not load. Online, those without a caption leave no trace. */
export function MissingPhotos({ images }: { images: ArticleImage[] }): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const captions = uniqBy(
    images.map(({ caption }) => caption),
    ({ text }) => text,
  ).filter(({ text }) => text);
  if (isOnline && captions.length === 0) return null;
  const subject = images.length === 1 ? 'Photo' : `${images.length} photos`;
  return (
    <View>
      <View style={[styles.image, styles.placeholder]}>
        <Icon icon={ImageOff} color="onSurfaceVariant" />
        <Text variant="secondary" color="onSurfaceVariant">
          {isOnline ? `${subject} unavailable` : `${subject} unavailable offline`}
        </Text>
      </View>
      {captions.map((caption) => (
        <Caption key={caption.text} content={caption} />
      ))}
    </View>
  );
}
