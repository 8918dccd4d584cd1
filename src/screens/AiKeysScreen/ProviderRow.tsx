import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import type { ProviderId } from '../../api/summaryApi';
import { Artwork } from '../../components/Artwork';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PromptDialog } from '../../components/PromptDialog';
import { useServices } from '../../hooks/useServices';
import { useReloadProvider } from '../../queries/providerQueries';
import { PROVIDER_NAMES } from '../../summaries/providers';
import { SavedKeyRow } from './SavedKeyRow';

interface ProviderRowProps {
  provider: ProviderId;
  hasKey: boolean;
}

export function ProviderRow({ provider, hasKey }: ProviderRowProps): ReactNode {
  const { summaries } = useServices();
  const reloadProvider = useReloadProvider();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const name = PROVIDER_NAMES[provider];
  const rowProps = {
    title: name,
    leading: <Artwork name={name} imageUrl={null} size={36} />,
    onPress: () => setIsDialogOpen(true),
  };

  async function saveKey(input: string): Promise<void> {
    await summaries.saveKey(provider, input);
    await reloadProvider(provider);
  }

  return (
    <>
      {hasKey ? (
        <SavedKeyRow {...rowProps} provider={provider} />
      ) : (
        <ListRow
          {...rowProps}
          subtitle="Add a key"
          trailing={<Icon icon={Plus} size={18} color="onSurfaceVariant" />}
        />
      )}
      {isDialogOpen && (
        <PromptDialog
          title={`${hasKey ? 'Replace' : 'Add'} your ${name} key`}
          message={`Create an API key in your ${name} account, then paste it here.`}
          fieldLabel="API key"
          fieldType="secret"
          confirmLabel="Save"
          onSubmit={saveKey}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
