import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SpokenItem } from '../../queue/queueHandlers';
import { isArticleRef } from '../../queue/queueRefs';
import { QueueArtwork } from '../QueueArtwork';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { HEADER_ARTWORK_SIZE, useStyles } from './PlayerSheet.styles';
import { SheetDragArea } from './SheetDragArea';

interface NarrationHeaderProps {
  item: SpokenItem;
  onOpenArticle: (articleId: number) => void;
}

export function NarrationHeader({ item, onOpenArticle }: NarrationHeaderProps): ReactNode {
  const styles = useStyles();

  const { document } = item.narration;
  const identity = (
    <>
      <QueueArtwork entry={item} size={HEADER_ARTWORK_SIZE} />
      <View style={styles.titles}>
        <Text variant="headline" numberOfLines={2}>
          {document.title}
        </Text>
      </View>
    </>
  );

  return (
    <SheetDragArea style={styles.header}>
      {isArticleRef(item) ? (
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
    </SheetDragArea>
  );
}
