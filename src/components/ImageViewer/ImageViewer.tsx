import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Gallery as ZoomGallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { type ArticleImage, EMPTY_TEXT } from '../../articles/blocks';
import { PALETTES, ThemeContext } from '../../theme';
import { AppBar } from '../AppBar';
import { IconButton } from '../IconButton';
import { ModalLayer } from '../ModalLayer';
import { RichTextView } from '../RichTextView';
import { styles } from './ImageViewer.styles';
import { MAX_ZOOM_SCALE, ZoomablePhoto } from './ZoomablePhoto';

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
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const hasSeveralImages = images.length > 1;

  function renderStepButton(icon: typeof X, label: string, index: number): ReactNode {
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={!images[index]}
        onPress={() => galleryRef.current?.setIndex(index)}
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
          <View
            onLayout={({ nativeEvent: { layout } }) =>
              setSize({ width: layout.width, height: layout.height })
            }
            style={styles.pages}
          >
            <ZoomGallery
              ref={galleryRef}
              data={images}
              initialIndex={initialIndex}
              windowSize={3}
              maxScale={MAX_ZOOM_SCALE}
              onIndexChange={setCurrentIndex}
              renderItem={(image) => (
                <ZoomablePhoto image={image} articleId={articleId} {...size} />
              )}
            />
          </View>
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
