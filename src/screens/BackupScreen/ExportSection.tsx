import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useCommand } from '../../queries/useCommand';

export function ExportSection(): ReactNode {
  const { backup } = useServices();
  const exportRequest = useCommand({ mutationFn: backup.exportBackup });
  return (
    <Section
      title="Backup"
      note="The backup leaves out AI keys, PRO, downloaded files and the passwords of accounts and private sources."
    >
      <Card layout="padded">
        <Text variant="sheetTitle">Your library in one file</Text>
        <Text color="onSurfaceVariant">
          Sources, folders, tags, rules, stories, your Playlist, listening positions, summaries and
          settings.
        </Text>
        <Button
          label="Back up now"
          icon={Archive}
          isLoading={exportRequest.isPending}
          onPress={exportRequest.mutate}
        />
      </Card>
    </Section>
  );
}
