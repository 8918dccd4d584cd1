import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { describeBackupContent, describeRestoreEffects } from '../../backup/describeBackup';
import type { ValidatedBackup } from '../../backup/validateBackup';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { RowLayout } from '../../components/RowLayout';

interface RestoreDialogProps {
  backup: ValidatedBackup;
  /** From 0 to 1 while the restore runs, and null before it. */
  progress: number | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreDialog({ backup, progress, ...dialogProps }: RestoreDialogProps): ReactNode {
  const isRestoring = progress !== null;
  return (
    <Dialog
      {...dialogProps}
      title={isRestoring ? 'Restoring your library' : 'Replace your library?'}
      message={
        isRestoring ? 'Keep Earshot open until this finishes.' : describeRestoreEffects(backup)
      }
      confirmLabel="Restore"
      isDestructive
      isConfirming={isRestoring}
    >
      <Card>
        <RowLayout
          title={format(backup.manifest.createdAt, 'd MMMM yyyy, HH:mm')}
          subtitle={describeBackupContent(backup)}
        />
      </Card>
      {isRestoring && <ProgressBar label="Restoring" fraction={progress} />}
    </Dialog>
  );
}
