/** The class names with which publishing systems mark what accompanies a story in its feed. */

/** A word matches a whole name, or a part of one between hyphens or underscores. */
function compileWords(words: string[]): RegExp {
  return new RegExp(`(?:^|[\\s_-])(?:${words.join('|')})(?:$|[\\s_-])`, 'i');
}

/** What the publisher's style sheet hides. */
// prettier-ignore
export const HIDDEN_CLASS_PATTERN = compileWords([
  'sr-only', 'screen-reader-text', 'visually-?hidden', 'element-invisible',
]);

export const CAPTION_CLASS_PATTERN = compileWords([
  '(?:fig|image|photo)?caption',
  'image-description',
  'credits?',
]);

// prettier-ignore
export const NOTE_CLASS_PATTERN = compileWords([
  // Notes and small print.
  '(?:foot|end)notes?', '(?:fine|small)-?print',
  // What a template puts around every story.
  'author-?(?:bio|box|info)', 'byline', '(?:entry|feed|post|rss)-(?:footer|meta|tags)', 'feedflare', 'page-links', 'toc', 'table-of-contents',
  // Buttons, forms and advertisements.
  'buttons?', 'call-to-action', 'cta', 'share', 'sharedaddy', 'sharing', 'sign-?up', 'subscribe', 'subscription', 'advert(?:isement)?', 'promo',
  // The preview of a link.
  'bookmark-card', 'embedded-content', 'link-(?:card|preview)', 'onebox',
]);
