import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useCommand, useCommandCallback } from '../../src/queries/useCommand';

jest.useFakeTimers();

const useMutate: typeof useCommandCallback = (options) => useCommand(options).mutate;

describe.each([
  ['useCommand', useMutate],
  ['useCommandCallback', useCommandCallback],
])('%s', (_name, useCallbackUnderTest) => {
  function renderCommand({ error }: { error?: Error } = {}) {
    const reportedErrors: Error[] = [];
    const mutationCache = new MutationCache({ onError: (cause) => reportedErrors.push(cause) });
    const client = new QueryClient({ mutationCache });
    const receivedIds: number[] = [];
    async function mutationFn(id: number) {
      if (error) throw error;
      receivedIds.push(id);
    }
    const { result } = renderHook(() => useCallbackUnderTest({ mutationFn }), {
      wrapper: ({ children }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      ),
    });

    /** Calls the command with each of `ids` before the first call has ended. */
    function callCommand(...ids: number[]) {
      return act(async () => {
        ids.forEach((id) => result.current(id));
        await jest.advanceTimersByTimeAsync(0);
      });
    }
    return { callCommand, receivedIds, reportedErrors };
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

  test('reports a failure to the query client', async () => {
    const error = new Error('The database is full');
    const { callCommand, reportedErrors } = renderCommand({ error });

    await callCommand(1);

    expect(reportedErrors).toEqual([error]);
  });
});
