import { simulateCommute } from './simulateCommute';

test.each([1, 2, 3, 4, 5, 279])(
  'commute %d keeps talking, and keeps its order, its unread stories and its positions',
  async (seed) => {
    const { violations } = await simulateCommute(seed);

    expect(violations).toEqual([]);
  },
);
