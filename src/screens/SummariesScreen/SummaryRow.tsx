import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useServices';
import { useSummaryByline } from '../../hooks/useSummaryByline';
import type { Summary } from '../../types';

export function SummaryRow({ summary }: { summary: Summary }): ReactNode {
  const navigation = useNavigation();
  const { summaries } = useServices();
  const byline = useSummaryByline(summary);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        title={summary.title}
        subtitle={byline}
        trailing={null}
        onPress={() => navigation.navigate('Summary', { summaryId: summary.id })}
        accessory={
          <IconButton
            icon={Trash}
            label={`Delete ${summary.title}`}
            color="onSurfaceVariant"
            onPress={() => setIsDialogOpen(true)}
          />
        }
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete this summary?"
          message="It also leaves your Playlist. The stories it covers stay in your library."
          confirmLabel="Delete"
          onConfirm={() => summaries.deleteSummary(summary.id)}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
