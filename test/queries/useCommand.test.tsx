import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useCommand } from '../../src/queries/useCommand';

jest.useFakeTimers();

function renderCommand() {
  const client = new QueryClient();
  const receivedIds: number[] = [];
  const { result } = renderHook(
    () => useCommand({ mutationFn: async (id: number) => receivedIds.push(id) }),
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      ),
    },
  );

  /** Calls the command with each of `ids` before the first call has ended. */
  function callCommand(...ids: number[]) {
    return act(async () => {
      ids.forEach((id) => result.current.mutate(id));
      await jest.advanceTimersByTimeAsync(0);
    });
  }
  return { callCommand, receivedIds };
}

test('runs a command that is pressed twice once', async () => {
  const { callCommand, receivedIds } = renderCommand();

  await callCommand(1, 1);

  expect(receivedIds).toEqual([1]);
});

test('runs each call that differs from the one before it', async () => {
  const { callCommand, receivedIds } = renderCommand();

  await callCommand(1, 2, 1);

  expect(receivedIds).toEqual([1, 2, 1]);
});

test('runs the command again after it has ended', async () => {
  const { callCommand, receivedIds } = renderCommand();

  await callCommand(1);
  await callCommand(1);

  expect(receivedIds).toEqual([1, 1]);
});
