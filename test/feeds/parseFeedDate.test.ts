import { parseFeedDate } from '../../src/feeds/parsing/parseFeedDate';

test.each([
  'Tue, 05 Mar 2024 14:30:00 GMT',
  '5 Mar 2024 14:30 UT',
  'Tue, 05 Mar 24 14:30:00 Z',
  'Tuesday, 5 March 2024 09:30:00 EST',
  'Tue,\u00a005\u00a0Mar\u00a02024 20:00:00 +0530',
  'Tue, 05 Mar 2024 15:30:00 GMT+1',
  'Di, 05 März 2024 15:30:00 +01:00',
  'Tue, 05 Mar 2024 20:00:00 IST',
  'Tue, 05 Mar 2024 11:00:00 -0330',
  'Wed, 06 Mar 2024 03:30:00 NZDT',
  'March 5th, 2024 2:30 PM',
  '2024-03-05T14:30:00.000Z',
  '2024-03-05T06:30:00-08:00',
  '2024-03-05 14:30:00',
  '2024/3/5 14:30',
])('reads %s', (text) => {
  expect(parseFeedDate(text)).toEqual(new Date('2024-03-05T14:30:00Z'));
});

test('reads a day with no time as midnight UTC', () => {
  expect(parseFeedDate('2024-03-05')).toEqual(new Date('2024-03-05T00:00:00Z'));
});

test.each([
  '',
  'yesterday',
  '31 Feb 2024',
  '5 Xyz 2024',
  '05/03/2024',
  '2024-03-05 25:00',
  '2024-03-05 14:60',
])('gives null for %j', (text) => {
  expect(parseFeedDate(text)).toBeNull();
});
