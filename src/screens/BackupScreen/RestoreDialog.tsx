import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import type { BackupManifest } from '../../backup/backupFormat';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { RowLayout } from '../../components/RowLayout';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utils/formatting';

interface RestoreDialogProps {
  manifest: BackupManifest;
  onClose: () => void;
}

const COUNTED_TABLES = [
  { tableName: 'feeds', singular: 'source' },
  { tableName: 'articles', singular: 'story', plural: 'stories' },
  { tableName: 'episodes', singular: 'episode' },
  { tableName: 'tags', singular: 'tag' },
  { tableName: 'filter_rules', singular: 'rule' },
  { tableName: 'summaries', singular: 'summary', plural: 'summaries' },
  { tableName: 'sync_accounts', singular: 'account' },
];

function describeContent({ rowCounts }: BackupManifest): string {
  const descriptions = COUNTED_TABLES.flatMap(({ tableName, singular, plural }) => {
    const rowCount = rowCounts[tableName];
    return rowCount ? [formatCount(rowCount, singular, plural)] : [];
  });
  return [...descriptions, 'settings'].join(', ');
}

export function RestoreDialog({ manifest, onClose }: RestoreDialogProps): ReactNode {
  const { backup, notices } = useServices();

  async function restoreBackup(): Promise<void> {
    await backup.restoreBackup(manifest);
    notices.showNotice('Backup restored');
  }

  return (
    <ConfirmDialog
      title="Replace your library?"
      message="This backup replaces your library and settings. You can’t undo this."
      confirmLabel="Restore"
      onConfirm={restoreBackup}
      onClose={onClose}
    >
      <Card>
        <RowLayout
          title={format(manifest.createdAt, 'd MMMM yyyy, HH:mm')}
          subtitle={describeContent(manifest)}
        />
      </Card>
    </ConfirmDialog>
  );
}
