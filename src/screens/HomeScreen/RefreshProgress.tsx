import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ProgressBar } from '../../components/ProgressBar';
import { useServices } from '../../hooks/useServices';
import { useStyles } from './HomeScreen.styles';

export function RefreshProgress(): ReactNode {
  const styles = useStyles();
  const progress = useStore(useServices().feeds.refreshStore, (state) => state.progress);
  if (!progress) return null;
  return (
    <ProgressBar
      label="Refreshing"
      fraction={progress.completedCount / progress.totalCount}
      style={styles.refreshProgress}
    />
  );
}
