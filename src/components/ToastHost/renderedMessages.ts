import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';

const messageStore = createStore<{ entries: { message: string }[] }>(() => ({ entries: [] }));

/** For a component that renders `message`: no toast repeats it while its screen is focused. */
export function useSuppressToast(message: string): void {
  useFocusEffect(
    useCallback(() => {
      const entry = { message };
      messageStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
      return () =>
        messageStore.setState(({ entries }) => ({
          entries: entries.filter((other) => other !== entry),
        }));
    }, [message]),
  );
}

export function useIsMessageRendered(message: string | undefined): boolean {
  return useStore(messageStore, ({ entries }) =>
    entries.some((entry) => entry.message === message),
  );
}
