import { type ReactNode, useState } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import type { ArticleImage } from '../../articles/blocks';
import { LAYOUT } from '../../theme';
import { ArticleImageView } from '../ArticleImageView';
import { Caption } from '../Caption';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SLIDE_GAP, useStyles } from './Gallery.styles';

interface CarouselProps {
  images: ArticleImage[];
  articleId: number | undefined;
  onPress: (index: number) => void;
  onFailure: (image: ArticleImage) => void;
}

/** Leaves the edge of the next slide visible, as a cue to swipe. */
const SLIDE_WIDTH_FRACTION = 0.78;

export function Carousel({ images, articleId, onPress, onFailure }: CarouselProps): ReactNode {
  const styles = useStyles();
  const [currentIndex, setCurrentIndex] = useState(0);
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, LAYOUT.columnWidth));
  const slideWidth = width * SLIDE_WIDTH_FRACTION;
  const snapInterval = slideWidth + SLIDE_GAP;

  return (
    <>
      <FlatList
        horizontal
        data={images}
        keyExtractor={(image, index) => `${index} ${image.url}`}
        initialNumToRender={2}
        windowSize={5}
        snapToInterval={snapInterval}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / snapInterval))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.carousel}
        contentContainerStyle={styles.slides}
        renderItem={({ item: image, index }) => (
          <Touchable
            kind="card"
            aria-label={`View photo ${index + 1} of ${images.length}`}
            accessibilityHint={image.alt}
            onPress={() => onPress(index)}
            style={{ width: slideWidth }}
          >
            <ArticleImageView
              image={image}
              articleId={articleId}
              onFailure={() => onFailure(image)}
              style={[styles.image, styles.slideImage]}
            />
            <Text variant="metadata" style={styles.counter}>
              {index + 1} / {images.length}
            </Text>
          </Touchable>
        )}
      />
      <Caption content={images[currentIndex]?.caption} />
    </>
  );
}
