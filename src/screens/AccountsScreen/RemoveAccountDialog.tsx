import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { SERVICES } from '../../sync/serviceTypes';
import type { SyncAccount } from '../../types';
import { formatCount } from '../../utils/formatting';

interface RemoveAccountDialogProps {
  account: SyncAccount;
  outboxCount: number;
  onClose: () => void;
}

export function RemoveAccountDialog({
  account,
  outboxCount,
  onClose,
}: RemoveAccountDialogProps): ReactNode {
  const { library } = useServices();
  const [keepsFeeds, setKeepsFeeds] = useState(true);
  return (
    <ConfirmDialog
      title={`Remove ${SERVICES[account.type].name}?`}
      message="Nothing changes on the service. Stories that you saved, tagged or added to your Playlist stay here."
      confirmLabel="Remove"
      onConfirm={() => library.removeAccount(account, { keepsFeeds })}
      onClose={onClose}
    >
      {outboxCount > 0 && (
        <Text color="error">{formatCount(outboxCount, 'waiting change')} won’t be sent.</Text>
      )}
      <Card>
        <SwitchRow
          title="Keep its sources"
          subtitle={keepsFeeds ? 'Follow them on this device' : 'Only those you had before stay'}
          value={keepsFeeds}
          onChange={setKeepsFeeds}
        />
      </Card>
    </ConfirmDialog>
  );
}
