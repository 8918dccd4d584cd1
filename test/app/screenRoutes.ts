import { SHOW_URL } from '../podcasts/podcastFixture';

/** Each screen's route, its parameters, and a text that it shows for `createFilledApp`. */
export const SCREENS = [
  ['Tabs', { screen: 'Home' }, '1 unread'],
  ['Tabs', { screen: 'Sources' }, 'News'],
  ['Tabs', { screen: 'Podcasts' }, 'New episodes'],
  ['Tabs', { screen: 'Playlist' }, 'Glacier'],
  ['Tabs', { screen: 'Settings' }, 'Appearance'],

  ['AddSource', undefined, 'Add source'],
  ['Reader', { articleId: 1 }, /Ferry begins/],
  ['Search', undefined, 'Search every story'],
  ['FeedSettings', { feedId: 1 }, 'Save for offline'],
  ['FilterRule', { feedId: 1, ruleId: 1 }, 'Edit rule'],
  ['Tags', undefined, 'Travel'],
  ['PodcastCategories', undefined, 'Popular podcasts'],
  ['Shows', undefined, 'Slow Science'],
  ['ShowDetail', { feedUrl: SHOW_URL }, 'Glacier'],
  ['PodcastSettings', undefined, 'Podcast settings'],
  ['VoiceSettings', undefined, 'Pitch'],
  ['Accounts', undefined, 'Feedbin'],
  ['AccountForm', undefined, 'Self-hosted'],
  ['Pro', undefined, /forever/i],
  ['Summaries', undefined, 'Ferry in brief'],
  ['Summary', { summaryId: 1 }, 'The ferry runs.'],
  ['AiKeys', undefined, 'OpenAI'],
  ['TranslationSettings', undefined, 'Translation'],
  ['Backup', undefined, 'Backup and restore'],
  ['Storage', undefined, 'Keep stories'],
  ['ServerSettings', undefined, 'Server'],
  ['Privacy', undefined, 'Privacy'],
  ['Licenses', undefined, 'Licences'],
];
