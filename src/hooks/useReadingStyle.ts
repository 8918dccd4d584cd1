import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ReadingStyle } from '../theme';
import { useServices } from './useServices';

export function useReadingStyle(): ReadingStyle {
  return useStore(
    useServices().settingsStore,
    useShallow(({ typeface, lineSpacing }) => ({ typeface, lineSpacing })),
  );
}
