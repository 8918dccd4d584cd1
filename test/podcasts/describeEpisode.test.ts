import { describeDownload, describeProgress } from '../../src/podcasts/describeEpisode';

test.each([
  [2472, 0, false, '41 min'],
  [2472, 600, false, '31 min left'],
  [2472, 2400, true, 'Played'],
  [null, 0, false, null],
])(
  'describes duration %s, position %s and played %s as %s',
  (durationSec, positionSec, played, expected) => {
    expect(describeProgress({ durationSec, positionSec, played, showSpeed: 1 })).toBe(expected);
  },
);

test('gives the time left at the speed of the show', () => {
  const episode = { durationSec: 2400, positionSec: 600, played: false, showSpeed: 1.5 };

  expect(describeProgress(episode)).toBe('20 min left');
});

test.each([
  [undefined, null, 'Waiting to download'],
  [undefined, 'wifiOnly', 'Waiting for Wi-Fi'],
  [undefined, 'offline', 'Waiting for a connection'],
  [0, null, 'Downloading'],
  [40, 'wifiOnly', 'Downloading 40%'],
] as const)(
  'describes percentage %s under restriction %s as %s',
  (percentage, restriction, expected) => {
    expect(describeDownload({ state: 'pending', percentage, restriction })).toBe(expected);
  },
);
