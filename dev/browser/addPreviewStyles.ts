const PREVIEW_STYLES = `
  /* On a phone, a long press selects no text, and a text field has no focus ring or minimum width. */
  body { user-select: none; -webkit-user-select: none }
  [role="searchbox"] { min-width: 0; outline: none }

  /* Yoga lets a text shrink below its longest word. A style's own minWidth takes precedence. */
  :where([dir]) { min-width: 0 }

  /* On a phone, a closing overlay's pointerEvents: 'none' applies to all of its descendants. */
  :is([role="dialog"], [role="alert"])[aria-hidden="true"] * { pointer-events: none !important }

  /* A browser decides at the start of a touch whether it scrolls. Gesture Handler forbids that on a
     swipeable row, and the Playlist's list would cancel the drag of a handle. */
  [style*="touch-action: none"]:not([role="dialog"] *) { touch-action: pan-y !important }
  [aria-label^="Reorder "] { touch-action: none }

  /* A browser would scroll after a row that Play next moves to the top of the Playlist. */
  div { overflow-anchor: none }

  /* react-native-web's switch would be a second control within its row. */
  [role="switch"] input { display: none }
`;

/** Turns off the browser's behaviours that a phone does not have. */
export function addPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = PREVIEW_STYLES;
  document.head.append(style);
}
