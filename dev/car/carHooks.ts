import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { MediaItem, SessionState } from '../../src/car/mediaSession';
import { simulatedCar } from './simulatedCar';

const CLOCK_INTERVAL_MS = 500;

export function useSessionState(): SessionState {
  return useStore(simulatedCar.store, (state) => state.session);
}

/** Like a real car, reloads only when the session reports a change. Undefined while loading. */
export function useChildren(parentId: string): MediaItem[] | undefined {
  const { data, refetch } = useQuery({
    queryKey: ['carChildren', parentId],
    queryFn: () => simulatedCar.listChildren(parentId),
    gcTime: 0,
  });
  useEffect(
    () =>
      simulatedCar.changedParentIds.subscribe((changedId) => {
        if (changedId === parentId) void refetch();
      }),
    [parentId, refetch],
  );
  return data;
}

export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return currentTime;
}
