import { type ReactNode, useState } from 'react';
import type { AudioItem } from '../../queue/queueHandlers';
import { Artwork } from '../Artwork';
import { useStyles } from './PlayerSheet.styles';
import { SheetDragArea } from './SheetDragArea';

const MAX_ARTWORK_SIZE = 400;

/** The artwork takes the space that the titles and the controls leave. */
export function EpisodeCover({ item }: { item: AudioItem }): ReactNode {
  const [size, setSize] = useState(0);
  return (
    <SheetDragArea
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_ARTWORK_SIZE))
      }
      style={useStyles().cover}
    >
      {size > 0 && <Artwork name={item.sourceName} imageUrl={item.imageUrl} size={size} />}
    </SheetDragArea>
  );
}
