import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate';
import { useRef } from 'react';

/** Like `useMutation`, but `mutate` ignores a call that repeats the running one, as a double tap does. */
export function useCommand<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
): UseMutationResult<Result, Error, Variables> {
  const mutation = useMutation(options);
  const { mutateAsync } = mutation;
  const runningCall = useRef<unknown[] | null>(null);

  const mutate = (...call: Parameters<typeof mutateAsync>): void => {
    if (isEqual(runningCall.current, call)) return;
    runningCall.current = call;
    // `QueryProvider` reports a rejection, and `mutation.error` holds it.
    void Promise.allSettled([mutateAsync(...call)]).then(() => {
      if (runningCall.current === call) runningCall.current = null;
    });
  };

  return { ...mutation, mutate };
}
