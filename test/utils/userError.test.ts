import { getUserMessage } from '../../src/utils/userError';

test('names a full disk that caused a query to fail', () => {
  const error = new Error('Failed query', { cause: new Error('database or disk is full') });

  expect(getUserMessage(error)).toContain('out of space');
});

test("does not take a query's parameters for its cause", () => {
  const error = new Error('Failed query: "Museum out of space"', { cause: new Error('I/O error') });

  expect(getUserMessage(error)).toContain('Something went wrong');
});
