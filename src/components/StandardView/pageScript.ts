/**
 * Opens the page at the `TextPosition` in the script's `data-position`, and posts each new one. The
 * anchor is a point in a block, which stays `margin` below the top when images load or the width
 * changes.
 */
const POSITION_SCRIPT = `
const { blockIndex, startOffset } = JSON.parse(document.currentScript.dataset.position);
let anchor = null;
let anchorWidth = innerWidth;

function getBlockLength(block) {
  return Number(block.dataset.length ?? block.textContent.length);
}

function scrollToAnchor() {
  anchorWidth = innerWidth;
  const box = anchor?.block.getBoundingClientRect();
  const distance = box ? box.top + anchor.fraction * box.height - anchor.margin : 0;
  if (Math.abs(distance) > 1) scrollBy(0, distance);
}

addEventListener('DOMContentLoaded', () => {
  const blocks = [...document.querySelectorAll('[data-index]')];
  const block = blocks.find(({ dataset }) => dataset.index >= blockIndex) ?? blocks.at(-1);
  if (blockIndex >= 0) {
    const offset = Number(block.dataset.index) === blockIndex ? startOffset : 0;
    anchor = { block, fraction: offset / getBlockLength(block), margin: 0 };
  }
  new ResizeObserver(scrollToAnchor).observe(document.documentElement);

  addEventListener('scroll', () => {
    const block = blocks.find((element) => element.getBoundingClientRect().bottom > 0);
    if (!block || innerWidth !== anchorWidth) return;
    const { top, height } = block.getBoundingClientRect();
    anchor = { block, fraction: Math.max(0, -top / height), margin: Math.max(0, top) };
    window.ReactNativeWebView?.postMessage(JSON.stringify({
      blockIndex: Number(block.dataset.index),
      startOffset: Math.round(anchor.fraction * getBlockLength(block)),
      isAtEnd: document.querySelector('article').getBoundingClientRect().bottom <= innerHeight,
    }));
  });
});
`;

/**
 * Runs in the Standard view's page. It removes images that fail, and marks the `TextRange` in each
 * message. It follows the voice only while the previous sentence is in view.
 */
export const PAGE_SCRIPT = `${POSITION_SCRIPT}
function markRange({ blockIndex, startOffset, endOffset }) {
  const block = document.querySelector('[data-index="' + blockIndex + '"]:not([data-length])');
  if (!block) return;
  const walker = document.createTreeWalker(block);
  const ranges = [];
  let offset = 0;
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (node.nodeName === 'BR') offset += 1;
    if (node.nodeType !== Node.TEXT_NODE) continue;
    if (offset < endOffset && offset + node.length > startOffset) {
      const range = new Range();
      range.setStart(node, Math.max(0, startOffset - offset));
      range.setEnd(node, Math.min(node.length, endOffset - offset));
      ranges.push(range);
    }
    offset += node.length;
  }
  ranges.forEach((range) => range.surroundContents(document.createElement('mark')));
}

addEventListener('message', ({ data }) => {
  const previousBox = document.querySelector('mark')?.getBoundingClientRect();
  const isFollowing = !previousBox || (previousBox.bottom > 0 && previousBox.top < innerHeight);
  document.querySelectorAll('mark').forEach((mark) => mark.replaceWith(...mark.childNodes));

  const spokenRange = JSON.parse(data);
  if (spokenRange) markRange(spokenRange);
  const box = document.querySelector('mark')?.getBoundingClientRect();
  if (isFollowing && box && (box.top < 0 || box.bottom > innerHeight * 0.8)) {
    scrollBy(0, box.top - innerHeight / 4);
  }
});

addEventListener('error', ({ target }) => {
  if (target.nodeName !== 'IMG') return;
  const figure = target.closest('figure');
  figure.className = 'missing';
  (figure.querySelector('figcaption') ? target : figure).remove();
}, true);
`;
