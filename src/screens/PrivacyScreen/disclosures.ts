export const DISCLOSURE_SECTIONS = [
  {
    title: 'To publishers',
    disclosures: [
      {
        title: 'Feeds, thumbnails and episodes',
        subtitle:
          'Fetched from each publisher, who sees your IP address. So is any picture that the Earshot server doesn’t have.',
      },
      {
        title: 'The login in a private address',
        subtitle:
          'Goes only to that site: never to the Earshot server, a sync service or a backup file.',
      },
      {
        title: 'Pages that the Earshot server can’t get',
        subtitle:
          'If a site refuses the server, or a story’s address has a login, this device fetches the page itself.',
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
          'When you open it or the story before it, save it or queue it, or its source is saved offline or translated. The page is cached with no link to you. A source set to “Feed’s text” sends none.',
      },
      {
        title: 'A page that this device fetched',
        subtitle:
          'Sent so that the server can find the story in it. It is never stored or shown to anyone else.',
      },
      {
        title: 'Requests for pictures',
        subtitle:
          'The pictures in a full story and the artwork in search results come from the server, which sees which ones you load.',
      },
      {
        title: 'A story’s text',
        subtitle:
          'Only for an online voice, online translation or a summary. Translations are cached.',
      },
      {
        title: 'Searches for sites and podcasts',
        subtitle:
          'The words or site name you type, and your country for suggestions. A link isn’t sent, nor is a search of your own stories.',
      },
      {
        title: 'Your IP address',
        subtitle:
          'Comes with each request, and is used to limit the number of requests. By default the server’s log leaves it out, along with your searches and pictures.',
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
        title: 'Android’s online voices',
        subtitle:
          'If you choose a voice with “online” in its name, the text it reads goes to the maker of your speech engine, such as Google.',
      },
      {
        title: 'Device backups',
        subtitle:
          'An iPhone’s or iPad’s own backup may include your library, but not your passwords or keys. Android’s leaves the library out.',
      },
    ],
  },
];
