import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { groupBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { type NativeScrollEvent, View } from 'react-native';
import type { Block, TextRange } from '../../articles/blocks';
import { getPassageRange } from '../../articles/passages';
import { usePlaybackState } from '../../hooks/usePlaybackState';
import type { PlaybackState } from '../../playback/playbackStore';
import { Text } from '../Text';
import { FollowButton } from './FollowButton';
import { NarratedBlock } from './NarratedBlock';
import { useStyles } from './NarratedList.styles';
import { NarratedParagraph } from './NarratedParagraph';
import type { Insets, PositionStore } from './textPositions';
import { useListScroll } from './useListScroll';
import { type SentenceHandlers, useTextPressHandler } from './useTextPressHandler';

/** The arrays and functions must keep their identity, or all visible blocks re-render. */
interface NarratedListProps<Sentence extends TextRange> extends SentenceHandlers<Sentence> {
  blocks: Block[];
  /** Shown above the block of the same index, such as a speaker's name. */
  blockLabels?: (string | null)[];
  /** Until they are given, the text is shown and a press on it is deferred. */
  sentences: Sentence[] | undefined;
  selectedSentences?: Sentence[];
  fontSize: number;
  /** Omits the blocks that are not spoken. */
  isTextOnly?: boolean;
  /** The article whose saved images are used. */
  articleId?: number;
  header?: ReactNode;
  footer?: ReactNode;
  overlay?: ReactNode;
  /** Shares the position of the first visible text, at which the list also opens. */
  positionStore?: PositionStore;
  insets?: Insets;
  selectSpokenRange: (state: PlaybackState) => TextRange | null;
  /** Not called for a scroll that only makes up for a change of layout. */
  onScroll?: (event: NativeScrollEvent) => void;
}

const NO_INSETS = { top: 0, bottom: 0 };

/** A player has a type of its own, so that it is not recycled while it plays out of view. */
function getRecyclingType(block: Block, index: number): string {
  return block.type === 'media' ? `media-${index}` : block.type;
}

/** A document that highlights the spoken sentence, dims what was read and scrolls with the voice. */
export function NarratedList<Sentence extends TextRange>({
  blocks,
  blockLabels,
  sentences,
  selectedSentences,
  fontSize,
  isTextOnly = false,
  articleId,
  header,
  footer,
  overlay,
  positionStore,
  insets = NO_INSETS,
  onScroll,
  selectSpokenRange,
  onPressSentence,
  onLongPressSentence,
}: NarratedListProps<Sentence>): ReactNode {
  const styles = useStyles();
  const sentencesByBlock = groupBy(sentences ?? [], ({ blockIndex }) => blockIndex);
  const onPressText = useTextPressHandler(blocks, sentences, {
    onPressSentence,
    onLongPressSentence,
  });
  const { listProps, offscreenDirection, resumeFollowing } = useListScroll({
    spokenRange: usePlaybackState(selectSpokenRange),
    fontSize,
    positionStore,
    insets,
    onScroll,
  });

  const renderRow: ListRenderItem<Block> = ({ item: block, index }) => {
    if (block.type !== 'text' && isTextOnly) return null;
    const narration = {
      blockIndex: index,
      sentences: sentencesByBlock[index],
      selectedRange: getPassageRange(selectedSentences ?? [], index),
      isSelectable: onLongPressSentence !== undefined,
      selectSpokenRange,
      onPressText,
    };
    return (
      <View style={styles.row}>
        {blockLabels?.[index] && (
          <Text variant="sectionLabel" color="onSurfaceVariant" numberOfLines={1}>
            {blockLabels[index]}
          </Text>
        )}
        {block.type === 'text' ? (
          <NarratedParagraph {...narration} block={block} fontSize={fontSize} />
        ) : (
          // The key resets the block's state when the list recycles its row.
          <NarratedBlock
            key={index}
            narration={narration}
            block={block}
            fontSize={fontSize}
            articleId={articleId}
          />
        )}
      </View>
    );
  };

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        data={blocks}
        renderItem={renderRow}
        keyExtractor={(_, index) => String(index)}
        getItemType={getRecyclingType}
        ListHeaderComponent={<View style={[styles.row, { paddingTop: insets.top }]}>{header}</View>}
        ListFooterComponent={
          <View style={[styles.row, styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>
        }
      />
      {overlay}
      {offscreenDirection && (
        <FollowButton
          direction={offscreenDirection}
          bottomInset={insets.bottom}
          onPress={resumeFollowing}
        />
      )}
    </View>
  );
}
