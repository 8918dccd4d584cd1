import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { SpokenItem } from '../../queue/queueHandlers';
import { Artwork } from '../Artwork';
import { SaveButton } from '../SaveButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './PlayerSheet.styles';
import { SheetDragArea } from './SheetDragArea';

interface NarrationHeaderProps {
  item: SpokenItem;
  onOpenArticle: (articleId: number) => void;
}

export function NarrationHeader({ item, onOpenArticle }: NarrationHeaderProps): ReactNode {
  const styles = useStyles();
  const { playback } = useServices();
  const { document } = item.narration;
  const identity = (
    <>
      <Artwork name={item.sourceName} imageUrl={item.imageUrl} size={56} />
      <View style={styles.titles}>
        <Text variant="headline" numberOfLines={2}>
          {document.title}
        </Text>
        <Text variant="metadata" color="onSurfaceVariant" numberOfLines={1}>
          {document.sourceName}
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
