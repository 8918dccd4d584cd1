export const DISCLOSURE_SECTIONS = [
  {
    title: 'To publishers',
    disclosures: [
      {
        title: 'Feeds, pictures and episodes',
        subtitle:
          'Fetched from each publisher, who sees your IP address, when you refresh, browse or play.',
      },
      {
        title: 'Embedded posts and videos',
        subtitle: 'Loaded from their platform only when you tap them.',
      },
    ],
  },
  {
    title: 'To the Earshot server',
    disclosures: [
      {
        title: 'A story’s address',
        subtitle:
          'When you open, save or queue it, or its feed is saved offline or translated. The page is cached with no link to you.',
      },
      {
        title: 'A story’s text',
        subtitle:
          'Only for an online voice, online translation or a summary. Translations are cached.',
      },
      {
        title: 'Searches for sites and podcasts',
        subtitle:
          'The words you type, and your country for suggestions. Searching your own stories stays on the device.',
      },
      {
        title: 'Your IP address',
        subtitle: 'Comes with each request, and is used to limit the number of requests.',
      },
    ],
  },
  {
    title: 'To services you choose',
    disclosures: [
      {
        title: 'Your sync service',
        subtitle:
          'Gets your login, subscriptions, and what you read and save, straight from this device.',
      },
      {
        title: 'Your AI provider',
        subtitle:
          'Gets your key and the text to summarize. The server passes both on and stores neither.',
      },
    ],
  },
  {
    title: 'To your device’s maker',
    disclosures: [
      {
        title: 'Translation languages',
        subtitle:
          'Downloaded from Google or Apple after you agree. The text itself is translated on the device.',
      },
      {
        title: 'Device backups',
        subtitle:
          'An iPhone’s or iPad’s own backup may include your library, but not your passwords or keys. Android’s leaves the library out.',
      },
    ],
  },
];
