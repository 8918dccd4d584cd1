import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { type ArticleImage, EMPTY_TEXT } from '../../articles/blocks';
import { PALETTES, ThemeContext } from '../../theme';
import { AppBar } from '../AppBar';
import { ArticleImageView } from '../ArticleImageView';
import { IconButton } from '../IconButton';
import { ModalLayer } from '../ModalLayer';
import { RichTextView } from '../RichTextView';
import { styles } from './ImageViewer.styles';
import { Zoomable } from './Zoomable';

interface ImageViewerProps {
  images: ArticleImage[];
  articleId: number | undefined;
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos on black, in every theme. It is open while it is mounted. */
export function ImageViewer({
  images,
  articleId,
  initialIndex,
  onClose,
}: ImageViewerProps): ReactNode {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [height, setHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const hasSeveralImages = images.length > 1;

  function renderStepButton(icon: typeof X, label: string, index: number): ReactNode {
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={isZoomed || !images[index]}
        onPress={() => listRef.current?.scrollToIndex({ index })}
      />
    );
  }

  return (
    <ModalLayer label="Photo viewer" onClose={onClose}>
      <ThemeContext value={PALETTES.amoled}>
        <StatusBar style="light" />
        <SafeAreaView edges={['top', 'bottom']} style={styles.viewer}>
          <AppBar
            title={hasSeveralImages && `${currentIndex + 1} of ${images.length}`}
            leading={<IconButton icon={X} label="Close photo" onPress={onClose} />}
          >
            {hasSeveralImages && renderStepButton(ChevronLeft, 'Previous photo', currentIndex - 1)}
            {hasSeveralImages && renderStepButton(ChevronRight, 'Next photo', currentIndex + 1)}
          </AppBar>
          <FlatList
            // A rotation changes the width of every page, so the list restarts at the current one.
            key={width}
            ref={listRef}
            horizontal
            pagingEnabled
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            data={images}
            initialScrollIndex={currentIndex}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            onScroll={({ nativeEvent }) =>
              setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
            renderItem={({ item: image }) => (
              <View style={[styles.page, { width, height }]}>
                <Zoomable isZoomed={isZoomed} onZoomChange={setIsZoomed}>
                  <ArticleImageView
                    image={image}
                    articleId={articleId}
                    contentFit="contain"
                    style={styles.fill}
                  />
                </Zoomable>
              </View>
            )}
          />
          <RichTextView
            content={images[currentIndex]?.caption ?? EMPTY_TEXT}
            numberOfLines={4}
            style={styles.caption}
          />
        </SafeAreaView>
      </ThemeContext>
    </ModalLayer>
  );
}
