import type { UseQueryResult } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import type { ProviderId, SummaryModel } from '../../api/summaryApi';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import type { RowLayoutProps } from '../../components/RowLayout';
import { useServices } from '../../hooks/useServices';
import { useProviderModelsQuery, useReloadProvider } from '../../queries/providerQueries';
import { ProviderError } from '../../summaries/providerError';
import { formatCount, joinMetadata } from '../../utils/formatting';
import { getUserMessage } from '../../utils/userError';

interface SavedKeyRowProps extends Pick<RowLayoutProps, 'title' | 'leading'> {
  provider: ProviderId;
  onPress: () => void;
}

function describeKey({
  data: models,
  error,
}: UseQueryResult<SummaryModel[]>): Pick<RowLayoutProps, 'subtitle' | 'subtitleColor'> {
  if (error instanceof ProviderError && error.code === 'keyRejected') {
    return { subtitle: error.message, subtitleColor: 'error' };
  }
  if (error) return { subtitle: joinMetadata('Key saved', getUserMessage(error)) };
  if (!models) return { subtitle: 'Checking the key…' };
  return {
    subtitle: joinMetadata('Key accepted', formatCount(models.length, 'model')),
    subtitleColor: 'success',
  };
}

export function SavedKeyRow({ provider, ...rowProps }: SavedKeyRowProps): ReactNode {
  const { summaries } = useServices();
  const modelsQuery = useProviderModelsQuery(provider);
  const reloadProvider = useReloadProvider();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function removeKey(): Promise<void> {
    await summaries.deleteKey(provider);
    await reloadProvider(provider);
  }

  return (
    <>
      <ListRow
        {...rowProps}
        {...describeKey(modelsQuery)}
        trailing={null}
        accessory={
          <IconButton
            icon={Trash}
            label={`Remove ${rowProps.title} key`}
            color="onSurfaceVariant"
            onPress={() => setIsDialogOpen(true)}
          />
        }
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={`Remove your ${rowProps.title} key?`}
          message="It’s erased from this device. Your summaries stay."
          confirmLabel="Remove"
          onConfirm={removeKey}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
