import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { BackupRestorer } from '../../components/BackupRestorer';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

export function RestoreSection(): ReactNode {
  return (
    <Section title="Restore">
      <Card layout="padded">
        <Text color="onSurfaceVariant">
          A backup replaces what’s on this device. You see what it holds before anything changes.
        </Text>
        <BackupRestorer
          replacesLibrary
          renderControl={({ pickBackup, isChecking }) => (
            <Button
              variant="tonal"
              label="Choose a backup"
              icon={ArchiveRestore}
              isLoading={isChecking}
              onPress={pickBackup}
            />
          )}
        />
      </Card>
    </Section>
  );
}
