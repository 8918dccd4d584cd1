import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { describeBackupContent, describeRestoreEffects } from '../../backup/describeBackup';
import type { ValidatedBackup } from '../../backup/validateBackup';
import { useServices } from '../../hooks/useServices';
import { formatTime } from '../../utils/formatting';
import { Card } from '../Card';
import { Dialog } from '../Dialog';
import { ProgressBar } from '../ProgressBar';
import { RowLayout } from '../RowLayout';

interface RestoreDialogProps {
  backup: ValidatedBackup;
  replacesLibrary: boolean;
  isRestoring: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreDialog({
  backup,
  replacesLibrary,
  isRestoring,
  ...dialogProps
}: RestoreDialogProps): ReactNode {
  const { progress } = useStore(useServices().backup.restoreStore);
  const { createdAt } = backup.manifest;
  const question = replacesLibrary ? 'Replace your library?' : 'Restore this backup?';
  return (
    <Dialog
      {...dialogProps}
      title={isRestoring ? 'Restoring your library' : question}
      message={
        isRestoring
          ? 'Keep Earshot open until this finishes.'
          : describeRestoreEffects(backup, replacesLibrary)
      }
      confirmLabel="Restore"
      isDestructive={replacesLibrary}
      isConfirming={isRestoring}
    >
      <Card>
        <RowLayout
          title={`${format(createdAt, 'd MMMM yyyy')}, ${formatTime(createdAt)}`}
          subtitle={describeBackupContent(backup)}
        />
      </Card>
      {progress !== null && <ProgressBar label="Restoring" fraction={progress} />}
    </Dialog>
  );
}
