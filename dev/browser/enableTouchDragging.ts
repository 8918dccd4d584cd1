/**
 * On a phone, a list stops scrolling when one of its rows is dragged. A browser decides at the start
 * of a touch whether it scrolls, and cancels the drag unless the handle opts out beforehand.
 */
export function enableTouchDragging(): void {
  const style = document.createElement('style');
  style.textContent = '[aria-label^="Reorder "] { touch-action: none }';
  document.head.append(style);
}
