import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import { useServices } from '../../hooks/useServices';
import { Artwork } from '../Artwork';
import { SaveButton } from '../SaveButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './PlayerSheet.styles';
import { SheetDragArea } from './SheetDragArea';

interface NarrationHeaderProps {
  item: QueueEntry;
  onOpenArticle: (articleId: number) => void;
}

export function NarrationHeader({ item, onOpenArticle }: NarrationHeaderProps): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const document = usePlaybackState((state) => state.narration?.document);
  const identity = (
    <>
      <Artwork name={item.sourceName} imageUrl={item.imageUrl} size={56} />
      <View style={styles.titles}>
        <Text variant="headline" numberOfLines={2}>
          {document?.title}
        </Text>
        <Text variant="metadata" color="onSurfaceVariant" numberOfLines={1}>
          {document?.sourceName}
        </Text>
      </View>
    </>
  );

  return (
    <SheetDragArea style={styles.header}>
      {item.refType === 'article' ? (
        <Touchable
          accessibilityHint="Opens the story"
          onPress={() => onOpenArticle(item.refId)}
          style={styles.identity}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      <SaveButton isSaved={item.saved} onPress={playback.toggleSaved} />
    </SheetDragArea>
  );
}
