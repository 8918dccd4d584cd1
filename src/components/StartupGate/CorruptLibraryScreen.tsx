import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { getUserMessage } from '../../utils/userError';
import { BackupRestorer } from '../BackupRestorer';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { ProgressBar } from '../ProgressBar';
import { RecoveryScreen } from '../RecoveryScreen';

export function CorruptLibraryScreen({ canContinue }: { canContinue: boolean }): ReactNode {
  const { backup } = useServices();
  const { progress } = useStore(backup.restoreStore);
  return (
    <RecoveryScreen
      title="Your library is damaged"
      message="Earshot can’t read part of it. Restore a backup or start fresh. Either way, the damaged file is set aside, not deleted."
    >
      <BackupRestorer
        replacesLibrary={false}
        renderControl={({ pickBackup, isChecking }) =>
          progress === null ? (
            <>
              <Button
                label="Restore a backup"
                icon={ArchiveRestore}
                isLoading={isChecking}
                onPress={pickBackup}
              />
              <ResetButton />
              {canContinue && (
                <Button
                  variant="text"
                  label="Continue for now"
                  onPress={backup.dismissCorruption}
                />
              )}
            </>
          ) : (
            <ProgressBar label="Restoring your library" fraction={progress} />
          )
        }
      />
    </RecoveryScreen>
  );
}

function ResetButton(): ReactNode {
  const { backup } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const reset = useCommand({
    mutationFn: backup.resetCorruptLibrary,
    meta: { rendersError: true },
  });
  return (
    <>
      <Button variant="tonal" label="Start fresh" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Start with an empty library?"
          message="Your sources, stories, downloads and accounts leave Earshot. Your settings stay, and you can restore a backup later."
          confirmLabel="Start fresh"
          isDestructive
          isConfirming={reset.isPending}
          onConfirm={reset.mutate}
          onClose={() => setIsConfirming(false)}
        >
          {reset.error && (
            <Banner isError icon={TriangleAlert} title={getUserMessage(reset.error)} />
          )}
        </Dialog>
      )}
    </>
  );
}
