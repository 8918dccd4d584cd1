import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useAddByUrlAction } from '../../hooks/useAddByUrlAction';
import { EmptyState } from '../EmptyState';

export function NoShowsFound(): ReactNode {
  const addByUrlAction = useAddByUrlAction();
  return (
    <EmptyState
      icon={Search}
      title="No shows found"
      message="You can add any show by the address of its feed."
      action={addByUrlAction}
    />
  );
}
