/** What users call the items of each kind of feed. */
export const ITEM_NOUNS = {
  rss: { singular: 'story', plural: 'stories' },
  channel: { singular: 'video', plural: 'videos' },
  podcast: { singular: 'episode', plural: 'episodes' },
};
