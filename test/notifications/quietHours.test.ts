import { describeQuietHours, isWithinQuietHours } from '../../src/notifications/quietHours';
import { setClockFormat } from '../../src/utils/formatting';

beforeAll(() => setClockFormat({ uses24HourClock: true }));

function buildQuietHours(startHour: number, endHour: number, quietHoursEnabled = true) {
  return { quietHoursEnabled, quietStartMinute: startHour * 60, quietEndMinute: endHour * 60 };
}

test.each([
  [22, 7, '21:59', false],
  [22, 7, '22:00', true],
  [22, 7, '00:00', true],
  [22, 7, '06:59', true],
  [22, 7, '07:00', false],
  [9, 17, '08:59', false],
  [9, 17, '12:00', true],
  [9, 17, '17:00', false],
  [9, 9, '09:00', false],
])('from hour %i to hour %i, %s is quiet: %s', (startHour, endHour, time, expected) => {
  const date = new Date(`2027-03-01T${time}`);

  expect(isWithinQuietHours(date, buildQuietHours(startHour, endHour))).toBe(expected);
});

test('no time is quiet while quiet hours are disabled', () => {
  const date = new Date('2027-03-01T23:00');

  expect(isWithinQuietHours(date, buildQuietHours(22, 7, false))).toBe(false);
});

test.each([
  [buildQuietHours(22.5, 7), '22:30 to 07:00'],
  [buildQuietHours(22, 7, false), 'Off'],
  [buildQuietHours(9, 9), 'Off'],
])('describes %j as %j', (quietHours, expected) => {
  expect(describeQuietHours(quietHours)).toBe(expected);
});
