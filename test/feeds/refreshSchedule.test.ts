import { subHours } from 'date-fns/subHours';
import { installFakeClock, moveClock } from '../support/fakeClock';
import { buildItem, buildRss, createFeedFixture, FEED_URL } from './feedFixtures';

const ITEM_AGES_HOURS = { daily: [3, 27, 51], weekly: [72, 240], dormant: [2000] };
const REFRESHES_PER_DAY = 48;

installFakeClock();

/** Follows a feed, which then gives `response` with its unchanged body, and leaves the app. */
async function createScheduleFixture(pace: keyof typeof ITEM_AGES_HOURS, response = {}) {
  const fixture = await createFeedFixture();
  const items = ITEM_AGES_HOURS[pace].map((hours) =>
    buildItem({ title: `Story ${hours}`, pubDate: subHours(new Date(), hours).toISOString() }),
  );
  await fixture.subscribeToItems(items);
  fixture.httpServer.setRoute(FEED_URL, { body: buildRss(items), ...response });
  fixture.httpServer.requests.length = 0;
  fixture.appLifecycle.setState({ isForeground: false });
  return fixture;
}

test.each([
  ['daily', { status: 304 }, 48],
  ['daily', {}, 16],
  ['weekly', {}, 4],
  ['dormant', {}, 4],
  ['weekly', { status: 304, headers: { 'cache-control': 'public, max-age=7200' } }, 12],
  ['weekly', { status: 304, headers: { 'cache-control': 'max-age=7200', age: '7000' } }, 48],
  ['weekly', { status: 304, headers: { 'cache-control': 'no-cache, max-age=7200' } }, 48],
  ['daily', { status: 304, headers: { 'cache-control': 'max-age=31536000' } }, 16],
  ['dormant', { status: 410 }, 8],
  ['daily', { status: 500 }, 18],
] as const)('a day requests a %s feed that answers %j %i times', async (pace, response, count) => {
  const { service, httpServer } = await createScheduleFixture(pace, response);

  for (let index = 0; index < REFRESHES_PER_DAY; index += 1) {
    await service.refreshFeeds();
    moveClock({ minutes: 30 });
  }

  expect(httpServer.requests).toHaveLength(count);
});

test('writes nothing for a feed that is not modified', async () => {
  const { service, tableChanges } = await createScheduleFixture('daily', { status: 304 });
  const handleChange = jest.fn();
  tableChanges.subscribe(handleChange);

  await service.refreshFeeds();

  expect(handleChange).not.toHaveBeenCalled();
});

test('a refresh on screen requests a deferred feed, even during a background refresh', async () => {
  const { service, appLifecycle, httpServer } = await createScheduleFixture('dormant');
  await service.refreshFeeds();
  void service.refreshFeeds();
  appLifecycle.setState({ isForeground: true });

  await service.refreshFeeds();

  expect(httpServer.requests).toHaveLength(2);
});

test.each([{}, { status: 429, headers: { 'retry-after': '3600' } }])(
  'a response of %j under a clock that was a year ahead delays nothing',
  async (response) => {
    const { service, httpServer } = await createScheduleFixture('dormant', response);
    moveClock({ years: 1 });
    await service.refreshFeeds();
    moveClock({ years: -1 });

    await service.refreshFeeds();

    expect(httpServer.requests).toHaveLength(2);
  },
);

test('measures the date in Retry-After by the clock of the server', async () => {
  const headers = {
    date: 'Tue, 01 Jan 2999 00:00:00 GMT',
    'retry-after': 'Tue, 01 Jan 2999 00:10:00 GMT',
  };
  const { service, httpServer } = await createScheduleFixture('daily', { status: 503, headers });
  await service.refreshFeeds();
  moveClock({ minutes: 11 });

  await service.refreshFeeds();

  expect(httpServer.requests).toHaveLength(2);
});
