import { describeEntitlement, describePurchase } from '../../src/entitlements/describeEntitlement';
import { setClockFormat } from '../../src/utils/formatting';

beforeAll(() => setClockFormat({ uses24HourClock: true }));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T08:20') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['2027-03-01T16:20', 'PRO is active', 'Until 16:20 today'],
  ['2027-03-02T05:10', 'PRO is active', 'Until 05:10 tomorrow'],
  ['2027-03-08T08:20', 'PRO is active', 'Until 08:20 on 8 March'],
  ['2027-02-28T23:00', 'PRO has ended', 'At 23:00 yesterday'],
])('describes an expiry at %s', (expiry, title, subtitle) => {
  const description = describeEntitlement({ tier: 'week', expiresAt: new Date(expiry) });

  expect(description).toEqual({ title, subtitle });
});

test('says when a month that is bought during a week ends', () => {
  const week = { tier: 'week', expiresAt: new Date('2027-03-05T08:20') } as const;

  expect(describePurchase('month', week)).toMatch(/on 31 March. Your remaining time isn’t added.$/);
});

test('mentions no remaining time on the free tier', () => {
  expect(describePurchase('week', { tier: 'free', expiresAt: null })).toBe(
    'Starts now and ends at 08:20 on 8 March.',
  );
});
