/**
 * Runs in the Standard view's page. It hides images that fail, and marks the `TextRange` in each
 * message. It follows the voice only while the previous sentence is in view.
 */
export const PAGE_SCRIPT = `
function markRange({ blockIndex, startOffset, endOffset }) {
  const block = document.querySelector('[data-index="' + blockIndex + '"]');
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
  if (target.nodeName === 'IMG') target.closest('figure').remove();
}, true);
`;
