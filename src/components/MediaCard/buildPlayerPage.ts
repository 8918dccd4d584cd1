import type { MediaBlock } from '../../articles/blocks';
import { renderElement } from '../../articles/renderElement';

const FRAME_ATTRIBUTES = {
  allow: 'autoplay; encrypted-media; fullscreen',
  referrerpolicy: 'strict-origin-when-cross-origin',
  // Without `allow-top-navigation`, the embedded page cannot replace this one.
  sandbox: 'allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox',
};

/** Returns a page that holds only the frame, video or audio at `sourceUrl`. */
export function buildPlayerPage(kind: MediaBlock['kind'], sourceUrl: string): string {
  const player =
    kind === 'embed'
      ? renderElement('iframe', '', { src: sourceUrl, ...FRAME_ATTRIBUTES })
      : renderElement(kind, '', { src: sourceUrl, autoplay: '', controls: '', playsinline: '' });

  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  body { display: flex; align-items: center; height: 100vh; margin: 0; }
  iframe, video { width: 100%; height: 100%; border: 0; }
  audio { flex: 1; margin: 8px; }
</style>
${player}`;
}
