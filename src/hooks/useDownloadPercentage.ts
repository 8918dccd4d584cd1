import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Returns undefined unless the episode's transfer is running. */
export function useDownloadPercentage(episodeId: number): number | undefined {
  return useStore(useServices().podcasts.percentageStore, (percentages) => percentages[episodeId]);
}
