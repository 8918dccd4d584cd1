import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Dialog } from '../Dialog';

/** While `isActive`, asks before the screen closes. */
export function DiscardGuard({ isActive }: { isActive: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <Dialog
      title="Discard changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
