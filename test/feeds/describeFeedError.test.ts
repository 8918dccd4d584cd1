import { describeFeedError } from '../../src/feeds/feedError';
import { setClockFormat } from '../../src/utils/formatting';

beforeAll(() => setClockFormat({ uses24HourClock: true }));

const FRIDAY_NOON = new Date('2024-03-08T12:00');

test.each([
  ['2024-03-08T09:05', 'Not reachable since 09:05'],
  ['2024-03-07T23:00', 'Not reachable since yesterday'],
  ['2024-03-05T09:00', 'Not reachable since Tuesday'],
  ['2024-03-01T09:00', 'Not reachable since 1 March 2024'],
])('describes a failure that began at %s', (startTime, expected) => {
  const feed = { errorCode: 'unreachable', failingSince: new Date(startTime) } as const;

  expect(describeFeedError(feed, FRIDAY_NOON)).toBe(expected);
});

test('describes nothing for a working feed', () => {
  expect(describeFeedError({ errorCode: null, failingSince: null })).toBeNull();
});
