import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import type { ValidatedBackup } from '../../backup/validateBackup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';
import { getUserMessage } from '../../utils/userError';
import { RestoreDialog } from './RestoreDialog';

export function RestoreSection(): ReactNode {
  const { backup, notices } = useServices();
  const [progress, setProgress] = useState(0);
  const selection = useCommand({ mutationFn: backup.pickBackup, meta: { rendersError: true } });
  const restore = useCommand({
    mutationFn: (pickedBackup: ValidatedBackup) => backup.restoreBackup(pickedBackup, setProgress),
    onSuccess: () => notices.showNotice('Backup restored'),
    onSettled: selection.reset,
    meta: { rendersError: true },
  });
  const { data: pickedBackup } = selection;
  const error = selection.error ?? restore.error;

  function pickBackup(): void {
    restore.reset();
    setProgress(0);
    selection.mutate();
  }

  function discardBackup(): void {
    selection.reset();
    backup.discardBackup().catch(notices.showError);
  }

  return (
    <Section title="Restore">
      <Card layout="padded">
        <Text color="onSurfaceVariant">
          A backup replaces what’s on this device. You see what it holds before anything changes.
        </Text>
        {error && <Banner isError icon={TriangleAlert} title={getUserMessage(error)} />}
        <Button
          variant="tonal"
          label="Choose a backup"
          icon={ArchiveRestore}
          isLoading={selection.isPending}
          onPress={pickBackup}
        />
      </Card>
      {pickedBackup && (
        <RestoreDialog
          backup={pickedBackup}
          progress={restore.isPending ? progress : null}
          onConfirm={() => restore.mutate(pickedBackup)}
          onClose={discardBackup}
        />
      )}
    </Section>
  );
}
