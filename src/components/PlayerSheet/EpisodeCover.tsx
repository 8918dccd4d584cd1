import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Artwork } from '../Artwork';
import { EpisodeTitles, type EpisodeTitlesProps } from './EpisodeTitles';
import { useStyles } from './PlayerSheet.styles';
import { SheetDragArea } from './SheetDragArea';

const MAX_ARTWORK_SIZE = 400;

/** The artwork takes the space that the titles and the controls leave. */
export function EpisodeCover({ item, onOpenShow }: EpisodeTitlesProps): ReactNode {
  const styles = useStyles();
  const [area, setArea] = useState({ width: MAX_ARTWORK_SIZE, height: 0 });

  return (
    <SheetDragArea style={styles.cover}>
      <View
        onLayout={(event) => setArea(event.nativeEvent.layout)}
        style={[styles.artworkArea, { maxHeight: Math.min(area.width, MAX_ARTWORK_SIZE) }]}
      >
        {area.height > 0 && (
          <Artwork name={item.sourceName} imageUrl={item.imageUrl} size={area.height} />
        )}
      </View>
      <EpisodeTitles key={item.id} item={item} onOpenShow={onOpenShow} />
    </SheetDragArea>
  );
}
