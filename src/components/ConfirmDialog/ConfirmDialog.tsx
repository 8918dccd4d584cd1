import type { PropsWithChildren, ReactNode } from 'react';
import { useCommand } from '../../queries/useCommand';
import { Dialog } from '../Dialog';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  /** The dialog closes when this resolves. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({ onConfirm, ...dialogProps }: ConfirmDialogProps): ReactNode {
  const action = useCommand({
    mutationFn: () => onConfirm(),
    onSuccess: () => dialogProps.onClose(),
  });
  return (
    <Dialog
      {...dialogProps}
      isDestructive
      isConfirming={action.isPending}
      onConfirm={action.mutate}
    />
  );
}
