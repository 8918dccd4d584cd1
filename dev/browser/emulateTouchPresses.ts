const MAX_PRESS_DISTANCE = 10;

/** A phone cancels a press when the finger moves. A mouse clicks after a drag, or drags an image. */
export function emulateTouchPresses(): void {
  let pressStart = { x: 0, y: 0 };

  function recordPressStart({ x, y }: PointerEvent): void {
    pressStart = { x, y };
  }

  function cancelClickAfterDrag(event: MouseEvent): void {
    const isPointerClick = event.detail > 0;
    const distance = Math.hypot(event.x - pressStart.x, event.y - pressStart.y);
    if (isPointerClick && distance > MAX_PRESS_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordPressStart, { capture: true });
  window.addEventListener('click', cancelClickAfterDrag, { capture: true });
  window.addEventListener('dragstart', (event) => event.preventDefault());
}
