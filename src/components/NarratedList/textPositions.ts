import type { FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit/math';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Block, type TextRange, TITLE_BLOCK_INDEX } from '../../articles/blocks';
import { getBlockText } from '../../articles/passages';
import type { TextPosition } from '../../narration/buildNarration';

export type BlockList = FlashListRef<Block>;

/** The heights of the bars that cover the ends of a list. */
export interface Insets {
  top: number;
  bottom: number;
}

/** The first character in view. */
export interface ViewPosition extends TextPosition {
  /** Whether the user has scrolled to the bottom of the view. */
  isAtEnd?: boolean;
}

/** A view starts at the position that this holds, and updates it as the user scrolls. */
export type PositionStore = StoreApi<ViewPosition>;

export const START_POSITION: TextPosition = { blockIndex: TITLE_BLOCK_INDEX, startOffset: 0 };

export function createPositionStore(position = START_POSITION): PositionStore {
  return createStore(() => position);
}

function isAllText({ type }: Block): boolean {
  return type === 'text' || type === 'note';
}

/** Unless a block `isAllText`, an offset into it is a percentage of its height. */
export function getBlockLength(block: Block | undefined): number {
  return block && isAllText(block) ? getBlockText(block).length : 100;
}

/** Returns the position at which `range` is shown. A caption is at the bottom of its block. */
export function getRangePosition(list: BlockList, range: TextRange): TextPosition {
  const { blockIndex, startOffset, endOffset } = range;
  const block = list.props.data?.[blockIndex];
  if (!block || isAllText(block)) return { blockIndex, startOffset };
  const isCaption = endOffset > (block.type === 'media' ? block.post.text.length : 0);
  return { blockIndex, startOffset: isCaption ? 100 : 0 };
}

/** Nested text has no layout, so a character's line is estimated from its offset in its block. */
export function estimateTop(list: BlockList, { blockIndex, startOffset }: TextPosition): number {
  const layout = list.getLayout(blockIndex);
  if (!layout) return 0;
  const fraction = startOffset / getBlockLength(list.props.data?.[blockIndex]);
  return list.getFirstItemOffset() + layout.y + layout.height * fraction;
}

/** The inverse of `estimateTop`, for a `top` in the viewport. */
export function estimatePosition(list: BlockList, top: number): TextPosition {
  const y = top - list.getFirstItemOffset();
  const blockIndex =
    list.props.data?.findLastIndex((_, index) => (list.getLayout(index)?.y ?? Infinity) < y) ?? -1;
  const layout = list.getLayout(blockIndex);
  if (!layout) return START_POSITION;
  const fraction = clamp((y - layout.y) / layout.height, 0, 1);
  const blockLength = getBlockLength(list.props.data?.[blockIndex]);
  return { blockIndex, startOffset: Math.round(fraction * blockLength) };
}

/** Scrolls `position` to `margin` below the top of the viewport. */
export async function scrollToPosition(
  list: BlockList,
  position: TextPosition,
  { margin, animated }: { margin: number; animated: boolean },
): Promise<void> {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  // A distant block has only an estimated layout until `scrollToIndex` has rendered it.
  if (position.blockIndex < startIndex - 2 || position.blockIndex > endIndex + 2) {
    await list.scrollToIndex({ index: position.blockIndex, viewOffset: -margin, animated });
  }
  list.scrollToOffset({ offset: Math.max(0, estimateTop(list, position) - margin), animated });
}
