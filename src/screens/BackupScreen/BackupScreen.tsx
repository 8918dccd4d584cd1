import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { getUserMessage } from '../../utils/userError';
import { RestoreDialog } from './RestoreDialog';

export function BackupScreen(): ReactNode {
  const { backup } = useServices();
  const exportRequest = useMutation({ mutationFn: backup.exportBackup });
  const fileSelection = useMutation({
    mutationFn: backup.pickBackup,
    meta: { rendersError: true },
  });

  return (
    <Screen>
      <AppBar title="Backup and restore" />
      <ScrollColumn>
        <Section
          title="Backup"
          note="The backup leaves out AI keys, PRO, downloaded files and the passwords of accounts and private feeds."
        >
          <Card layout="padded">
            <Text variant="sheetTitle">Your library in one file</Text>
            <Text color="onSurfaceVariant">
              Sources, folders, tags, rules, stories, your Playlist, listening positions, summaries
              and settings.
            </Text>
            <Button
              label="Back up now"
              icon={Archive}
              isLoading={exportRequest.isPending}
              onPress={exportRequest.mutate}
            />
          </Card>
        </Section>
        <Section title="Restore">
          <Card layout="padded">
            <Text color="onSurfaceVariant">
              A backup replaces what’s on this device. You see what it holds before anything
              changes.
            </Text>
            {fileSelection.isError && (
              <Banner isError icon={TriangleAlert} title={getUserMessage(fileSelection.error)} />
            )}
            <Button
              variant="tonal"
              label="Choose a backup"
              icon={ArchiveRestore}
              isLoading={fileSelection.isPending}
              onPress={fileSelection.mutate}
            />
          </Card>
        </Section>
      </ScrollColumn>
      {fileSelection.data && (
        <RestoreDialog manifest={fileSelection.data} onClose={fileSelection.reset} />
      )}
    </Screen>
  );
}
