import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { useRef } from 'react';

/** Like `useMutation`, but `mutate` ignores a call that repeats the running one, as a double tap does. */
export function useCommand<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
): UseMutationResult<Result, Error, Variables> {
  const mutation = useMutation(options);
  const mutate = useDeduplicatedCallback(mutation.mutateAsync);
  return { ...mutation, mutate };
}

/**
 * Like the `mutate` of `useCommand`, for a list's row. It observes no state, so it needs no
 * subscription when the row mounts, and causes no render when it runs.
 */
export function useCommandCallback<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
): (variables: Variables) => void {
  const client = useQueryClient();
  return useDeduplicatedCallback((variables: Variables) =>
    client.getMutationCache().build(client, options).execute(variables),
  );
}

function useDeduplicatedCallback<Call extends unknown[]>(
  runMutation: (...call: Call) => Promise<unknown>,
): (...call: Call) => void {
  const runningCall = useRef<Call | null>(null);
  return (...call) => {
    if (isEqual(runningCall.current, call)) return;
    runningCall.current = call;
    // `QueryProvider` reports a rejection.
    void Promise.allSettled([runMutation(...call)]).then(() => {
      if (runningCall.current === call) runningCall.current = null;
    });
  };
}
