import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useState } from 'react';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList doubles it at the top of a list. A screen reader scrolls by focusing a row within it. */
const INITIAL_DRAW_DISTANCE = 32;
/** FlashList's default on a phone. */
const DEFAULT_DRAW_DISTANCE = 250;

/** A `FlashList` that mounts little more than its visible rows until it first scrolls. */
export function VirtualList<Item>({
  drawDistance = DEFAULT_DRAW_DISTANCE,
  onScroll,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlashList
      {...listProps}
      drawDistance={hasScrolled ? drawDistance : INITIAL_DRAW_DISTANCE}
      onScroll={(event) => {
        setHasScrolled(true);
        onScroll?.(event);
      }}
    />
  );
}
