import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { getUserMessage } from '../../utils/userError';
import { Banner } from '../Banner';
import { RestoreDialog } from './RestoreDialog';

interface BackupRestorerProps {
  /** Whether there is a usable library, which the confirmation warns about replacing. */
  replacesLibrary: boolean;
  renderControl: (control: { pickBackup: () => void; isChecking: boolean }) => ReactNode;
  onRestored?: () => void;
}

/** Picks a backup, shows its content or its fault, and restores it. */
export function BackupRestorer({
  replacesLibrary,
  renderControl,
  onRestored,
}: BackupRestorerProps): ReactNode {
  const { backup, notices } = useServices();
  const selection = useCommand({ mutationFn: backup.pickBackup, meta: { rendersError: true } });
  const restore = useCommand({
    mutationFn: backup.restoreBackup,
    onSuccess() {
      notices.showNotice('Backup restored');
      onRestored?.();
    },
    onSettled: selection.reset,
    meta: { rendersError: true },
  });
  const { data: pickedBackup } = selection;
  const error = selection.error ?? restore.error;

  function pickBackup(): void {
    restore.reset();
    selection.mutate();
  }

  function discardBackup(): void {
    selection.reset();
    backup.discardBackup().catch(notices.showError);
  }

  return (
    <>
      {error && <Banner isError icon={TriangleAlert} title={getUserMessage(error)} />}
      {renderControl({ pickBackup, isChecking: selection.isPending })}
      {pickedBackup && (
        <RestoreDialog
          backup={pickedBackup}
          replacesLibrary={replacesLibrary}
          isRestoring={restore.isPending}
          onConfirm={() => restore.mutate(pickedBackup)}
          onClose={discardBackup}
        />
      )}
    </>
  );
}
