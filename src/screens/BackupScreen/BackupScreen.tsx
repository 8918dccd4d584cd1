import type { ReactNode } from 'react';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { ExportSection } from './ExportSection';
import { RestoreSection } from './RestoreSection';

export function BackupScreen(): ReactNode {
  return (
    <Screen>
      <AppBar title="Backup and restore" />
      <ScrollColumn>
        <ExportSection />
        <RestoreSection />
      </ScrollColumn>
    </Screen>
  );
}
