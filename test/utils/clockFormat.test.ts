import { createCoreServices } from '../../src/core/createCoreServices';
import { formatMinuteOfDay } from '../../src/utils/formatting';
import { createFakeAdapters } from '../fakes/createFakeAdapters';

test.each([
  [true, '19:05'],
  [false, '7:05 PM'],
])('with uses24HourClock %s, a time reads %s', async (uses24HourClock, expected) => {
  const adapters = createFakeAdapters();

  await createCoreServices({ ...adapters, locale: { ...adapters.locale, uses24HourClock } }).ready;

  expect(formatMinuteOfDay(19 * 60 + 5)).toBe(expected);
});
